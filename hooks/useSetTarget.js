import { useApp } from './useApp'
import { useAttempt } from './useAttempt'
import { useText } from './useText'

/** Gives `setTarget(plane, source)`. A null plane returns the target to the best. */
export function useSetTarget(siteId) {
  const { sites } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  return (plane, source) => attempt(sites.setTarget(siteId, plane, source), t('target.saved'))
}
