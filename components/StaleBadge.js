import { View } from 'react-native'
import { useText } from '../hooks/useText'
import AppText from './AppText'
import Icon from './Icon'

export default function StaleBadge() {
  const { t } = useText()
  return (
    <View className='max-w-full flex-row items-center gap-1 self-start rounded-lg bg-cautionDeep px-2 py-1'>
      <Icon name='time' tone='caution' size={16} />
      <AppText size='small' tone='caution' className='shrink font-semibold'>
        {t('result.stale')}
      </AppText>
    </View>
  )
}
