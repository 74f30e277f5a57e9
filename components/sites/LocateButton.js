import { useText } from '../../hooks/useText'
import Button from '../Button'
import Notice from '../Notice'

/** Beyond this the fix is the system's "approximate location", and may be in another valley. */
const ROUGH_FIX_M = 500

export default function LocateButton({ gps: { busy, failure, accuracyM }, onPress }) {
  const { t, format } = useText()
  const rough = accuracyM > ROUGH_FIX_M
  const distance = rough ? `${format.number(accuracyM / 1000, 1)} km` : `${Math.ceil(accuracyM)} m`
  return (
    <>
      <Button
        icon='locate'
        busy={busy}
        label={t(busy ? 'form.locating' : 'form.locate')}
        onPress={onPress}
      />
      {failure && <Notice kind='caution' text={t('form.manual')} hint={format.failure(failure)} />}
      {accuracyM > 0 && (
        <Notice
          kind={rough ? 'caution' : 'info'}
          text={t('form.accuracy', { distance })}
          hint={rough && t('form.rough')}
        />
      )}
    </>
  )
}
