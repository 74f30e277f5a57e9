import { View } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '../../hooks/useApp'
import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Emblem from '../svg/Emblem'

export default function NoSites() {
  const { sites, upkeep } = useApp()
  const { t } = useText()
  const addLink = useScreenLink('SiteForm')
  const importLink = useScreenLink('Import')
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
      <Button kind='main' icon='add' label={t('sites.add')} {...addLink} />
      <Button kind='quiet' label={t('import.title')} {...importLink} />
    </View>
  )
}
