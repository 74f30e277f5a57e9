import { View } from 'react-native'
import { useStore } from 'zustand'
import { useText } from '../../hooks/useText'
import AppText from '../AppText'
import Caption from '../Caption'

export default function RoofAnswer({ siteYield, roof, dragStore }) {
  const { t, format } = useText()
  const plane = useStore(dragStore, (state) => state.plane) ?? roof
  const { percentOfBest, yearlyKwh } = siteYield.estimate(plane)
  return (
    <View accessible testID='roof-answer'>
      <AppText size='large'>{t('roof.ofBest', { percent: format.percent(percentOfBest) })}</AppText>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-2'>
        <AppText size='title' tone='sun'>
          {t('result.aYear', { kwh: format.kwh(yearlyKwh) })}
        </AppText>
        <Caption className='shrink'>{t('roof.estimate')}</Caption>
      </View>
    </View>
  )
}
