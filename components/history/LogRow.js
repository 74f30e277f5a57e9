import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import { figuresFor, notesFor } from '../../localization/instruction'
import AppText from '../AppText'
import Caption from '../Caption'
import IconControl from '../IconControl'

export default function LogRow({ log, onDelete }) {
  const { t, format } = useText()
  const { measured, ...against } = figuresFor(log, format)
  const title = `${format.row(log.row)} · ${t(`kind.${log.kind}`)} ${measured}`
  return (
    <View className='flex-row items-center rounded-lg bg-card py-3 pl-4 pr-1'>
      <View accessible className='flex-1'>
        <AppText size='strong'>{title}</AppText>
        <Caption>
          {t('history.against', { ...against, tolerance: format.degrees(log.toleranceDeg) })}
        </Caption>
        <Caption>{`${format.dateTime(log.createdAt)} · ${notesFor(log, t)}`}</Caption>
      </View>
      <IconControl
        icon='trash-outline'
        tone='muted'
        label={t('history.delete', { title })}
        onPress={() => onDelete({ id: log.id, title })}
      />
    </View>
  )
}
