import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import { kwhPerKwp, planeOf } from '../../solar/result'
import AppText from '../AppText'
import Caption from '../Caption'
import CompassRose from '../svg/CompassRose'
import PanelSide from '../svg/PanelSide'
import Answer from './Answer'

export default function ResultFigures({ result }) {
  const { t, format } = useText()
  const { tiltDeg, azimuthDeg } = planeOf(result)
  return (
    <>
      <View className='gap-2 rounded-lg bg-card px-4 py-3'>
        <Answer
          label={t('result.tilt')}
          value={format.degrees(tiltDeg)}
          detail={t('result.fromLevel')}
          picture={<PanelSide tiltDeg={tiltDeg} />}
        />
        <View className='h-px bg-field' />
        <Answer
          label={t('result.azimuth')}
          value={format.degrees(azimuthDeg)}
          suffix={format.point(azimuthDeg)}
          detail={format.pointName(azimuthDeg)}
          picture={<CompassRose azimuthDeg={azimuthDeg} />}
        />
      </View>
      <View accessible className='rounded-lg bg-card px-4 py-2.5'>
        <Caption>{t('result.yield')}</Caption>
        <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
          <AppText size='figure' tone='sun'>
            {format.kwh(result.yearlyYieldKwh)}
          </AppText>
          <Caption>{format.kwhPerKwp(kwhPerKwp(result))}</Caption>
        </View>
        {result.yearlyDeviationKwh !== null && <Caption>{format.yearlyRange(result)}</Caption>}
        <Caption>{format.source(result)}</Caption>
      </View>
    </>
  )
}
