import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import Caption from '../Caption'
import HoldPicture from '../svg/HoldPicture'

export default function HoldHint({ method, text }) {
  const { t } = useText()
  return (
    <View className='flex-row items-center gap-2'>
      <HoldPicture method={method} />
      <Caption className='flex-1'>{text ?? t(`hold.${method}`)}</Caption>
    </View>
  )
}
