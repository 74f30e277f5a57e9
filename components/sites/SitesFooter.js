import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import IconControl from '../IconControl'
import Wrap from '../Wrap'

export default function SitesFooter({ siteCount, canCompare, onCompare }) {
  const navigation = useNavigation()
  const { t } = useText()
  return (
    <View className='flex-row items-center gap-2'>
      <View className='flex-1'>
        {siteCount > 1 && (
          <Wrap>
            <Button label={t('compare.title')} disabled={!canCompare} onPress={onCompare} />
            <Button label={t('batch.title')} onPress={() => navigation.navigate('CalculateAll')} />
          </Wrap>
        )}
      </View>
      <IconControl
        icon='add'
        tone='screen'
        className='h-14 w-14 bg-go'
        label={t('sites.add')}
        onPress={() => navigation.navigate('SiteForm')}
      />
    </View>
  )
}
