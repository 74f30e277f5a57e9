import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import { isFresh, planeOf } from '../../solar/result'
import AppText from '../AppText'
import Caption from '../Caption'
import StaleBadge from '../StaleBadge'

export default function SiteSummary({ record: { site, result } }) {
  const { t, format } = useText()
  return (
    <View className='flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5'>
      <AppText size='title' className='w-full'>
        {site.name}
      </AppText>
      <Caption className='w-full'>{format.place(site)}</Caption>
      {result ? (
        <>
          <AppText size='strong' tone={isFresh(result) ? 'go' : 'muted'}>
            {format.plane(planeOf(result))}
          </AppText>
          <Caption>{t('result.aYear', { kwh: format.kwh(result.yearlyYieldKwh) })}</Caption>
        </>
      ) : (
        <AppText tone='muted'>{t('result.none')}</AppText>
      )}
      {result && !isFresh(result) && (
        <View className='w-full'>
          <StaleBadge />
        </View>
      )}
    </View>
  )
}
