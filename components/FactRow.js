import { View } from 'react-native'
import AppText from './AppText'

export default function FactRow({ label, value, tone }) {
  return (
    <View accessible className='flex-row flex-wrap items-center justify-between gap-x-3'>
      <AppText tone={tone ?? 'muted'} className='shrink'>
        {label}
      </AppText>
      <AppText size='strong' tone={tone} className='shrink'>
        {value}
      </AppText>
    </View>
  )
}
