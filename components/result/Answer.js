import { View } from 'react-native'
import AppText from '../AppText'
import Caption from '../Caption'

export default function Answer({ label, value, detail, picture }) {
  return (
    <View accessible className='flex-row items-center gap-2'>
      <View className='flex-1'>
        <Caption>{label}</Caption>
        <AppText size='answer'>{value}</AppText>
        {detail && <Caption>{detail}</Caption>}
      </View>
      {picture}
    </View>
  )
}
