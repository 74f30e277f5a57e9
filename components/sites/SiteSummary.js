import { memo } from 'react'
import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import { isFresh, planeOf } from '../../solar/result'
import AppText from '../AppText'
import Caption from '../Caption'
import StaleBadge from '../StaleBadge'

function SiteSummary({ record: { site, result } }) {
  const { t, format } = useText()
  return (
    <View className='flex-1 gap-0.5'>
      <AppText size='title'>{site.name}</AppText>
      <Caption>{format.place(site)}</Caption>
      {result ? (
        <View className='flex-row flex-wrap items-center justify-between gap-x-3'>
          <AppText size='strong' tone={isFresh(result) ? 'go' : 'muted'}>
            {format.plane(planeOf(result))}
          </AppText>
          <Caption>{t('result.aYear', { kwh: format.kwh(result.yearlyYieldKwh) })}</Caption>
        </View>
      ) : (
        <AppText tone='muted'>{t('result.none')}</AppText>
      )}
      {result && !isFresh(result) && <StaleBadge />}
    </View>
  )
}

export default memo(SiteSummary)
