import { useNavigation } from '@react-navigation/native'
import { useText } from '../../hooks/useText'
import Button from '../Button'

export default function CalibrateButton(props) {
  const navigation = useNavigation()
  const { t } = useText()
  return (
    <Button
      label={t('level.calibrate')}
      onPress={() => navigation.navigate('LevelCalibration')}
      {...props}
    />
  )
}
