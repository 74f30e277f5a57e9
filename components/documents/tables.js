import { isFresh, kwhPerKwp } from '../../solar/result'
import { writeCsv } from '../../utils/csv'
import { roundTo } from '../../utils/math'
import { plainDigits } from '../../utils/numbers'
import { mayBeFraction } from '../../utils/siteRow'

/** The one way of writing a time that spreadsheets read in every locale. */
const utc = (time) => time?.slice(0, 19).replace('T', ' ')

const tableOf = (items, columns, mark) =>
  writeCsv(
    [
      columns.map(([heading]) => heading),
      ...items.map((item) => columns.map(([, cell]) => cell(item))),
    ],
    mark
  )

/** Its first six columns are the ones that an import reads. */
export function sitesTable(records, { t, format }, mark) {
  const statusOf = (result) =>
    result ? t(isFresh(result) ? 'table.fresh' : 'table.stale') : t('result.none')
  const lossOf = (loss) => (mayBeFraction(loss) ? `${plainDigits(loss, mark)}%` : loss)
  const ofResult =
    (cell) =>
    ({ result }) =>
      result && cell(result)
  const columns = [
    [t('form.name'), ({ site }) => site.name],
    [t('form.latitude'), ({ site }) => site.latitude],
    [t('form.longitude'), ({ site }) => site.longitude],
    [t('form.peakPower'), ({ site }) => site.peakPowerKw],
    [t('form.losses'), ({ site }) => lossOf(site.systemLossPct)],
    [t('form.mounting'), ({ site }) => t(`mounting.${site.mounting}`)],
    [t('table.status'), ({ result }) => statusOf(result)],
    [`${t('result.tilt')} (°)`, ofResult((result) => result.optimalTiltDeg)],
    [`${t('result.azimuth')} (°)`, ofResult((result) => result.optimalAzimuthDeg)],
    [t('kind.azimuth'), ofResult((result) => format.point(result.optimalAzimuthDeg))],
    [`${t('result.yield')} (kWh)`, ofResult((result) => roundTo(result.yearlyYieldKwh, 2))],
    [`kWh/${t('unit.kwp')}`, ofResult((result) => roundTo(kwhPerKwp(result), 1))],
    [t('table.database'), ofResult((result) => result.radiationDb)],
    [t('table.fetched'), ofResult((result) => utc(result.fetchedAt))],
    [t('table.roofTilt'), ({ plan }) => plan.roof?.tiltDeg],
    [t('table.roofDirection'), ({ plan }) => plan.roof?.azimuthDeg],
  ]
  return tableOf(records, columns, mark)
}

export function logsTable(entries, { t }, mark) {
  const logs = entries.flatMap(({ site, logs }) => logs.map((log) => ({ ...log, site })))
  const columns = [
    [t('table.site'), (log) => log.site.name],
    [t('table.row'), (log) => log.row],
    [t('table.kind'), (log) => t(`kind.${log.kind}`)],
    [`${t('align.target')} (°)`, (log) => log.targetDeg],
    [`${t('align.measured')} (°)`, (log) => log.measuredDeg],
    [`${t('align.difference')} (°)`, (log) => log.deltaDeg],
    [t('table.tolerance'), (log) => log.toleranceDeg],
    [t('table.north'), (log) => log.headingRef && t(`table.${log.headingRef}`)],
    [t('table.declination'), (log) => log.declinationDeg],
    [t('align.method'), (log) => t(`method.${log.method}`)],
    [t('table.calibrated'), (log) => t(log.calibrated ? 'table.yes' : 'table.no')],
    // Never "no": the check can miss steel.
    [t('table.disturbed'), (log) => (log.disturbed ? t('table.yes') : null)],
    [t('table.time'), (log) => utc(log.createdAt)],
  ]
  return tableOf(logs, columns, mark)
}
