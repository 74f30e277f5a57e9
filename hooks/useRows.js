import { useMemo } from 'react'
import { summarizeRows } from '../instruments/rows'
import { targetOf } from '../solar/target'
import { useLogs } from './useStored'
import { useText } from './useText'

/** A site's logs, its rows against today's target, and one line that sums them up. */
export function useRows(record) {
  const { t } = useText()
  const { logs, failed } = useLogs(record.site.id)
  const rows = useMemo(() => summarizeRows(logs ?? [], targetOf(record)), [logs, record])

  function summarize() {
    if (!logs) return failed ? t('history.unreadable') : undefined
    if (rows.length === 0) return t('history.empty')
    return t('history.summary', {
      count: rows.length,
      done: rows.filter(({ done }) => done).length,
    })
  }

  return { logs, failed, rows, summary: summarize() }
}
