import { useSetTarget } from '../hooks/useSetTarget'
import { useText } from '../hooks/useText'
import { bestOf, targetOf } from '../solar/target'
import Button from './Button'
import Notice from './Notice'
import Wrap from './Wrap'

/** Says so when the target is not the best plane, and asks before a target in use is moved. */
export default function TargetNotice({ record }) {
  const { t, format } = useText()
  const setTarget = useSetTarget(record.site.id)
  const target = targetOf(record)
  const best = bestOf(record)
  if (!target || target.source === 'best') return null

  const toBest = best && <Button label={t('target.toBest')} onPress={() => setTarget(null)} />
  const plane = format.plane(target)
  if (target.source !== 'pending' || !best) {
    return (
      <Notice
        text={t('target.is', { source: format.targetSource(target) })}
        hint={plane}
        action={toBest}
      />
    )
  }
  return (
    <Notice
      kind='caution'
      text={t('target.moved', { plane: format.plane(best) })}
      hint={t('target.movedHint', { plane })}
    >
      <Wrap>
        <Button label={t('target.keep')} onPress={() => setTarget(target, 'kept')} />
        {toBest}
      </Wrap>
    </Notice>
  )
}
