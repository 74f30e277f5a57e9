import { sleep } from '../store/time'
import { Failure } from '../utils/failure'
import { useApp } from './useApp'
import { useAttempt } from './useAttempt'
import { useBusy } from './useBusy'

/** Gives `[share, busy]` for a task that makes a file and hands it to the system. */
export function useShare(task) {
  const { clock } = useApp().services
  const attempt = useAttempt()
  const explain = (error) => Promise.reject(error.reason ? error : new Failure('shareFailed'))
  // The pause lets the spinner show before a large file is built.
  return useBusy(() => attempt(sleep(clock, 0).then(task).catch(explain)))
}
