import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import Button from '../Button'

export default function CalibrateButton(props) {
  const { t } = useText()
  const link = useScreenLink('LevelCalibration')
  return <Button label={t('level.calibrate')} {...link} {...props} />
}
