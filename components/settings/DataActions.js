import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { View } from 'react-native'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import ConfirmDialog from '../ConfirmDialog'
import { useBackUp, useExportLogs, useExportSites } from '../documents/useExports'
import LinkRow from '../LinkRow'

function ShareRow({ sharing: [share, busy], ...props }) {
  return <LinkRow end='share-outline' busy={busy} onPress={share} {...props} />
}

export default function DataActions() {
  const navigation = useNavigation()
  const { upkeep } = useApp()
  const { t } = useText()
  const restoreLink = useScreenLink('Restore')
  const attempt = useAttempt()
  const [asking, setAsking] = useState(false)

  async function deleteAll() {
    if (await attempt(upkeep.deleteAll(), t('data.deleted'))) navigation.popTo('Sites')
  }

  return (
    <View className='rounded-lg bg-card py-1'>
      <ShareRow icon='grid-outline' label={t('data.exportSites')} sharing={useExportSites()} />
      <ShareRow icon='list-outline' label={t('data.exportLogs')} sharing={useExportLogs()} />
      <ShareRow
        icon='archive-outline'
        label={t('data.backUp')}
        detail={t('data.backUpDetail')}
        sharing={useBackUp()}
      />
      <LinkRow icon='arrow-undo-outline' label={t('restore.title')} {...restoreLink} />
      <LinkRow
        icon='trash-outline'
        tone='dangerPale'
        label={t('data.deleteAll')}
        end={null}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('data.deleteTitle')}
          text={t('data.deleteText')}
          onConfirm={deleteAll}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  )
}
