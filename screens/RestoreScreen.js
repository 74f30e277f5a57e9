import { useState } from 'react'
import AppText from '../components/AppText'
import Button from '../components/Button'
import Surface from '../components/Surface'
import FactRow from '../components/FactRow'
import Notice from '../components/Notice'
import Screen from '../components/Screen'
import { useApp } from '../hooks/useApp'
import { useAttempt } from '../hooks/useAttempt'
import { useBusy } from '../hooks/useBusy'
import { usePickFile } from '../hooks/usePickFile'
import { useText } from '../hooks/useText'
import { readBackup } from '../store/backupFile'
import { MAX_BACKUP_MB } from '../utils/limits'

const COUNTS = ['newSites', 'updatedSites', 'unchangedSites', 'newLogs']

export default function RestoreScreen({ navigation }) {
  const { backups } = useApp()
  const { t, format } = useText()
  const attempt = useAttempt()
  const pickFile = usePickFile(MAX_BACKUP_MB)
  const [{ backup, summary, failure }, setChecked] = useState({})
  const changes = summary && (summary.newSites + summary.updatedSites > 0 || summary.settingsChange)

  async function check(bytes) {
    const read = readBackup(bytes)
    setChecked({ backup: read, summary: await backups.preview(read) })
  }

  const [chooseFile, choosing] = useBusy(() =>
    pickFile()
      .then((bytes) => bytes && check(bytes))
      .catch((refusal) => setChecked({ failure: refusal }))
  )

  const [restore, restoring] = useBusy(async () => {
    if (await attempt(backups.restore(backup), t('restore.done'))) navigation.popTo('Sites')
  })

  return (
    <Screen
      title={t('restore.title')}
      footer={
        <>
          <Button
            kind={changes ? 'plain' : 'main'}
            icon='document-outline'
            label={t('restore.choose')}
            busy={choosing}
            onPress={chooseFile}
          />
          {changes && (
            <Button kind='main' label={t('restore.action')} busy={restoring} onPress={restore} />
          )}
        </>
      }
    >
      <AppText tone='muted'>{t('restore.intro')}</AppText>
      {failure && (
        <Notice kind='error' text={format.failure(failure)} hint={t('restore.untouched')} />
      )}
      {summary && (
        <Surface title={t('restore.from', { time: format.dateTime(backup.createdAt) })}>
          {COUNTS.map((name) => (
            <FactRow key={name} label={t(`restore.${name}`)} value={format.number(summary[name])} />
          ))}
          <FactRow
            label={t('settings.title')}
            value={t(summary.settingsChange ? 'restore.settingsTaken' : 'restore.settingsKept')}
          />
        </Surface>
      )}
      {summary?.skippedSites > 0 && (
        <Notice
          kind='caution'
          text={t('restore.skipped', { number: summary.skippedSites })}
          hint={t('problem.unreadable')}
        />
      )}
      {summary?.skippedSites === 0 && !changes && (
        <Notice kind='done' text={t('restore.nothingNew')} />
      )}
    </Screen>
  )
}
