import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import { figuresFor } from '../../localization/instruction'
import AppText from '../AppText'
import Caption from '../Caption'
import Icon from '../Icon'

function Latest({ kind, measurement }) {
  const { t, format } = useText()
  const figures = measurement && figuresFor(measurement, format)
  const tone = measurement?.within ? 'ink' : 'caution'
  return (
    <View className='flex-1'>
      <Caption>{t(`kind.${kind}`)}</Caption>
      <AppText size='strong' tone={tone}>
        {figures ? `${figures.measured} (${figures.difference})` : t('history.missing')}
      </AppText>
      {measurement?.within === false && <Caption tone={tone}>{t('history.offTarget')}</Caption>}
    </View>
  )
}

export default function RowCard({ summary }) {
  const { t, format } = useText()
  return (
    <View accessible className='gap-1 rounded-lg bg-card px-4 py-3'>
      <View className='flex-row flex-wrap items-center gap-1'>
        <AppText size='title' className='grow'>
          {format.row(summary.row)}
        </AppText>
        {summary.done && <Icon name='checkmark-circle' tone='go' size={18} />}
        {summary.done && <Caption tone='go'>{t('align.aligned')}</Caption>}
      </View>
      <View className='flex-row gap-2'>
        <Latest kind='tilt' measurement={summary.tilt} />
        <Latest kind='azimuth' measurement={summary.azimuth} />
      </View>
    </View>
  )
}
