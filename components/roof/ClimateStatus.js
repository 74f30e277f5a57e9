import { useStore } from 'zustand'
import { useApp } from '../../hooks/useApp'
import { useText } from '../../hooks/useText'
import { isFresh } from '../../solar/result'
import Button from '../Button'
import Notice from '../Notice'

/** Why there is no estimate yet, and the way to get one. */
export default function ClimateStatus({ record: { site, result } }) {
  const { climates, results } = useApp()
  const { t, format } = useText()
  const needsResult = !isFresh(result)
  const { busy, failure } =
    useStore(needsResult ? results : climates, (statuses) => statuses[site.id]) ?? {}

  if (busy || (!needsResult && !failure)) return <Notice kind='busy' text={t('result.fetching')} />
  return (
    <Notice
      kind='caution'
      text={t(needsResult ? 'roof.needsResult' : 'roof.needsClimate')}
      hint={failure && format.failure(failure)}
      action={
        <Button
          label={t(failure ? 'retry' : 'result.calculate')}
          onPress={() => (needsResult ? results.calculate : climates.prepare)(site.id)}
        />
      }
    />
  )
}
