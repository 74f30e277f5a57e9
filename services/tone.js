import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

/** The two sounds of the alignment tone, until `close` is called. */
export function openTone() {
  // The user asked for the tone, so it plays on a silenced phone too, beside any music.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(() => {})
  const options = { keepAudioSessionActive: true }
  const beep = createAudioPlayer(require('../assets/sounds/beep.wav'), options)
  const steady = createAudioPlayer(require('../assets/sounds/steady.wav'), options)
  steady.loop = true

  return {
    beep() {
      beep.seekTo(0)
      beep.play()
    },
    hold: (on) => (on ? steady.play() : steady.pause()),
    close() {
      for (const player of [beep, steady]) {
        player.pause()
        player.remove()
        player.release()
      }
    },
  }
}
