import { useText } from '../../hooks/useText'
import { AZIMUTH_TOLERANCE, TILT_TOLERANCE } from '../../store/format'
import Surface from '../Surface'
import ToleranceSetting from './ToleranceSetting'

export default function AlignmentSettings() {
  const { t } = useText()
  return (
    <Surface title={t('settings.alignment')}>
      <ToleranceSetting
        name='tiltToleranceDeg'
        label={t('settings.tiltTolerance')}
        limits={TILT_TOLERANCE}
      />
      <ToleranceSetting
        name='azimuthToleranceDeg'
        label={t('settings.azimuthTolerance')}
        limits={AZIMUTH_TOLERANCE}
      />
    </Surface>
  )
}
