import { bodyOf } from '../solar/pvgisReply'
import { Failure } from '../utils/failure'

const TIMEOUT_MS = 20_000

/**
 * One request, to the body of its reply or a Failure. The timer is our own, because axios on Android
 * reports its timeout as a network error, and because it must hold for a call that ignores `abort`.
 */
export async function requestPvgis({ pvgis, network, clock }, endpoint, parameters, signal) {
  if (signal.aborted) throw new Failure('cancelled')
  const controller = new AbortController()
  let stop
  const stopped = new Promise((_, reject) => {
    stop = (reason) => {
      reject(new Failure(reason))
      controller.abort()
    }
  })
  const cancel = () => stop('cancelled')
  const clearTimer = clock.after(TIMEOUT_MS, () => stop('timeout'))
  signal.addEventListener('abort', cancel)

  async function send() {
    // Null means that the phone cannot tell, and then the request is worth trying.
    if ((await network.isConnected()) === false || controller.signal.aborted) return null
    return pvgis.get(endpoint, { ...parameters, outputformat: 'json' }, controller.signal)
  }

  try {
    const reply = await Promise.race([stopped, send().catch(() => null)])
    if (!reply) throw new Failure('offline')
    return bodyOf(reply)
  } finally {
    clearTimer()
    signal.removeEventListener('abort', cancel)
  }
}
