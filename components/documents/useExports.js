import { useApp } from '../../hooks/useApp'
import { useShare } from '../../hooks/useShare'
import { useText } from '../../hooks/useText'
import { Failure } from '../../utils/failure'
import { sortSites } from '../../utils/siteOrder'
import { fileName } from './fileName'
import { logsTable, sitesTable } from './tables'

// Each gives `[share, busy]`.

function useTableShare(subject, tableOf) {
  const { files, clock, system } = useApp().services
  const text = useText()
  return (items) => {
    if (items.length === 0) throw new Failure('nothingToExport')
    // A spreadsheet follows the region's number format, whatever language the app is set to.
    const mark = system.locales()[0].decimalSeparator === ',' ? ',' : '.'
    return files.share(
      fileName(subject, 'csv', clock),
      tableOf(sortSites(items, 'name'), text, mark)
    )
  }
}

/** Shares what can be read, then says so if that was not everything. */
function useCollectedShare(share) {
  const { backups } = useApp()
  return useShare(async () => {
    const { entries, leftOut } = await backups.collect()
    await share(entries)
    if (leftOut > 0) throw new Failure('leftOut')
  })
}

export function useExportSites(records) {
  const { sites } = useApp()
  const share = useTableShare('sites', sitesTable)
  return useShare(() => share(records ?? sites.all()))
}

export function useExportLogs() {
  const share = useTableShare('logs', logsTable)
  return useCollectedShare((entries) => share(entries.filter(({ logs }) => logs.length > 0)))
}

export function useBackUp() {
  const { backups, services } = useApp()
  return useCollectedShare((entries) =>
    services.files.share(fileName('backup', 'json', services.clock), backups.write(entries))
  )
}
