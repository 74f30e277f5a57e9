import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '../../hooks/useApp'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Emblem from '../svg/Emblem'

export default function NoSites() {
  const navigation = useNavigation()
  const { sites, upkeep } = useApp()
  const { t } = useText()
  const failed = useStore(sites, ({ status }) => status === 'failed')

  return failed ? (
    <EmptyState icon='alert-circle-outline' title={t('unreadable.all')} text={t('unreadable.hint')}>
      <Button kind='main' label={t('retry')} onPress={upkeep.retry} />
    </EmptyState>
  ) : (
    <View testID='no-sites' className='grow gap-2 pb-2'>
      <EmptyState
        picture={<Emblem size={150} />}
        title={t('sites.empty')}
        text={t('sites.emptyText')}
      />
      <Button
        kind='main'
        icon='add'
        label={t('sites.add')}
        onPress={() => navigation.navigate('SiteForm')}
      />
      <Button
        kind='quiet'
        label={t('import.title')}
        onPress={() => navigation.navigate('Import')}
      />
    </View>
  )
}
