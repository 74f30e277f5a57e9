import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import AppText from '../AppText'
import Caption from '../Caption'

export default function RoofAnswer({ siteYield, roof }) {
  const { t, format } = useText()
  const { percentOfBest, yearlyKwh } = siteYield.estimate(roof)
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
