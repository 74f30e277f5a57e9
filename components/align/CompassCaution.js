import { useStore } from 'zustand'
import { useText } from '../../hooks/useText'
import Notice from '../Notice'

/** Why the compass may be wrong. It never blocks. `action` is the way round a field that is unfit. */
export default function CompassCaution({ reading, earth, action }) {
  const { t } = useText()
  const disturbed = useStore(reading, (state) => state.disturbed)
  const lowAccuracy = useStore(reading, (state) => state.lowAccuracy)
  const wave = lowAccuracy && t('caution.figure8')
  if (!earth.nearPole && !disturbed) return wave && <Notice kind='caution' text={wave} />
  return (
    <Notice
      kind='caution'
      text={t(earth.nearPole ? 'caution.pole' : 'caution.metal')}
      hint={wave}
      action={action}
    />
  )
}
