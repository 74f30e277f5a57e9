import { useMemo, useState } from 'react'
import AppText from '../components/AppText'
import Button from '../components/Button'
import ConfirmDialog from '../components/ConfirmDialog'
import { useSiteReport } from '../components/documents/useSiteReport'
import EmptyState from '../components/EmptyState'
import LogRow from '../components/history/LogRow'
import RowCard from '../components/history/RowCard'
import DeferredList from '../components/DeferredList'
import Notice from '../components/Notice'
import Screen from '../components/Screen'
import UnreadableNotice from '../components/sites/UnreadableNotice'
import withRecord from '../components/withRecord'
import { useApp } from '../hooks/useApp'
import { useAttempt } from '../hooks/useAttempt'
import { useRows } from '../hooks/useRows'
import { useText } from '../hooks/useText'
import { targetOf } from '../solar/target'

const LOGS_HEADING = { id: 'heading' }

function HistoryScreen({ record }) {
  const { remove } = useApp().logs
  const { t, format } = useText()
  const attempt = useAttempt()
  const { logs, rows, summary, failed } = useRows(record)
  const [shareReport, reporting] = useSiteReport(record)
  const [deleting, setDeleting] = useState(null)
  const target = targetOf(record)
  const any = rows.length > 0
  const items = useMemo(
    () => (any ? [...rows, LOGS_HEADING, ...[...logs].reverse()] : []),
    [any, rows, logs]
  )

  function renderItem({ item }) {
    if (item !== LOGS_HEADING)
      return item.id ? <LogRow log={item} onDelete={setDeleting} /> : <RowCard summary={item} />
    return (
      <AppText size='title' role='heading' aria-level={2} className='pt-3'>
        {t('history.all')}
      </AppText>
    )
  }

  return (
    <Screen
      list
      title={t('history.title')}
      subtitle={record.site.name}
      pinned={failed && <UnreadableNotice />}
      footer={
        any && (
          <Button
            kind='main'
            icon='share-outline'
            label={t('report.action')}
            busy={reporting}
            onPress={shareReport}
          />
        )
      }
    >
      <DeferredList
        data={items}
        keyExtractor={(item) => item.id ?? String(item.row)}
        getItemType={(item) => (item.id ? 'log' : 'row')}
        renderItem={renderItem}
        header={
          any ? (
            <Notice
              kind={rows.every(({ done }) => done) ? 'done' : 'info'}
              text={summary}
              hint={target && t('target.is', { source: format.plane(target) })}
            />
          ) : null
        }
        ListEmptyComponent={
          summary && (
            <EmptyState
              icon='list-outline'
              title={summary}
              text={!failed && t('history.emptyText')}
            />
          )
        }
      />
      {deleting && (
        <ConfirmDialog
          title={t('history.deleteTitle')}
          text={deleting.title}
          onConfirm={() => attempt(remove(record.site.id, deleting.id), t('history.deleted'))}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  )
}

export default withRecord(HistoryScreen)
