import { memo } from 'react'
import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import AppText from '../AppText'
import Caption from '../Caption'
import CheckMark from '../CheckMark'
import Touchable from '../Touchable'

function ImportedSite({ row: { site, index, saved }, ticked, onToggle }) {
  const { t, format } = useText()
  const details = [format.place(site), format.system(site)]
  return (
    <Touchable
      role='checkbox'
      aria-checked={ticked}
      label={[site.name, ...details, saved && t('import.saved')].filter(Boolean).join(', ')}
      onPress={() => onToggle(index, !ticked)}
      className='flex-row items-center gap-3 rounded-lg bg-card px-4 py-3'
    >
      <CheckMark checked={ticked} />
      <View className='flex-1'>
        <AppText size='strong'>{site.name}</AppText>
        <Caption>{details.join('\n')}</Caption>
        {saved && <Caption tone='caution'>{t('import.saved')}</Caption>}
      </View>
    </Touchable>
  )
}

export default memo(ImportedSite)
