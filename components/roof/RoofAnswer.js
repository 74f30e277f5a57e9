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
      <AppText size='title' tone='sun'>
        {t('result.aYear', { kwh: format.kwh(yearlyKwh) })}
      </AppText>
      <Caption>{t('roof.estimate')}</Caption>
    </View>
  )
}
