import { useApp } from '../../hooks/useApp'
import { useRows } from '../../hooks/useRows'
import { useShare } from '../../hooks/useShare'
import { useText } from '../../hooks/useText'
import { getSiteYield } from '../../solar/siteYield'
import { Failure } from '../../utils/failure'
import { fileName } from './fileName'
import { siteReport } from './siteReport'

/** Gives `[share, busy]`. */
export function useSiteReport(record) {
  const { climates, services } = useApp()
  const { files, clock } = services
  const text = useText()
  const { rows, failed } = useRows(record)
  return useShare(async () => {
    if (failed) throw new Failure('unreadable')
    const siteYield = getSiteYield(record, await climates.read(record.site))
    const html = siteReport({ record, rows, siteYield, nowMs: clock.now() }, text)
    await files.sharePdf(fileName(record.site.name, 'pdf', clock), html)
  })
}
