import { useText } from '../../hooks/useText'
import EmptyState from '../EmptyState'

export default function ShadowWait({ wait: { reason, untilMs }, nowMs }) {
  const { t, format } = useText()
  const when = { date: format.date(untilMs), time: format.time(untilMs) }
  return (
    <EmptyState
      icon={reason === 'sunLow' ? 'moon-outline' : 'sunny-outline'}
      title={t(`obstacle.${reason}`)}
      text={t(when.date === format.date(nowMs) ? 'shadow.backAt' : 'shadow.backOn', when)}
    />
  )
}
