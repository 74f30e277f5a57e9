import { useText } from '../../hooks/useText'
import Notice from '../Notice'

export default function CalculationFailure({ failure, hasResult }) {
  const { t, format } = useText()
  const offline = failure.reason === 'offline'
  return (
    <Notice
      kind={offline ? 'caution' : 'error'}
      text={offline ? t(hasResult ? 'result.offline' : 'result.connect') : format.failure(failure)}
      hint={failure.reason === 'overSea' && t('result.seaHint')}
    />
  )
}
