import { View } from 'react-native'
import AppText from '../AppText'
import Caption from '../Caption'

/** `suffix` follows `value` in smaller type, so that "248° WSW" fits one line on a small phone. */
export default function Answer({ label, value, suffix, detail, picture }) {
  return (
    <View accessible className='flex-row items-center gap-2'>
      <View className='flex-1'>
        <Caption>{label}</Caption>
        <AppText size='answer'>
          {value}
          {suffix && <AppText size='suffix'> {suffix}</AppText>}
        </AppText>
        {detail && <Caption>{detail}</Caption>}
      </View>
      {picture}
    </View>
  )
}
