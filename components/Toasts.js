import { useEffect } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { useApp } from '../hooks/useApp'
import Notice from './Notice'

function Message({ kind, text }) {
  const { system } = useApp().services
  useEffect(() => void system.announce(text), [system, text])
  return (
    <View className='pointer-events-none w-full max-w-[600px] px-4'>
      <Notice kind={kind} text={text} />
    </View>
  )
}

const CONFIG = {
  success: ({ text1, isVisible }) => isVisible && <Message kind='done' text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message kind='error' text={text1} />,
}

// On Android the library animates on the JS thread, and its default spring runs for about 1 s.
const SHORT_ANIMATION = { type: 'timing', duration: 150 }
const NO_ANIMATION = { type: 'timing', duration: 0 }

/** At the top, clear of the main action, and letting taps through to the header. */
export default function Toasts() {
  const enter = useReducedMotion() ? NO_ANIMATION : SHORT_ANIMATION
  const { top } = useSafeAreaInsets()
  return (
    <Toast config={CONFIG} animationConfig={{ enter, exit: NO_ANIMATION }} topOffset={top + 10} />
  )
}
