import { cardinalIndex } from '../solar/angles'
import { roundTo } from '../utils/math'

/** Builds each formatter when it is first used, since that is slow on phones. */
function cached(create) {
  const made = {}
  return (key) => (made[key] ??= create(key))
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' }
const TIME = { hour: 'numeric', minute: '2-digit' }
const DATE_STYLES = { date: DATE, time: TIME, dateTime: { ...DATE, ...TIME } }

/** How figures are written in one locale. */
export function createFormat(t, locale) {
  const fixed = cached(
    (decimals) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      })
  )
  const upTo = cached(
    (decimals) => new Intl.NumberFormat(locale, { maximumFractionDigits: decimals })
  )
  const dates = cached((style) => new Intl.DateTimeFormat(locale, DATE_STYLES[style]))
  const list = cached((key) => t(key).split(/\s*,\s*/))

  const number = (value, decimals = 0) => fixed(decimals).format(roundTo(value, decimals))
  const brief = (value) => upTo(3).format(value)
  const degrees = (value, decimals) => `${decimals ? number(value, decimals) : brief(value)}°`
  const point = (azimuthDeg) => list('compass.points')[cardinalIndex(azimuthDeg)]
  const bearing = (azimuthDeg) => `${degrees(azimuthDeg)} ${point(azimuthDeg)}`
  const coordinate = (value, positiveDeg) =>
    `${degrees(Math.abs(value), 4)} ${point(positiveDeg + (value < 0 ? 180 : 0))}`

  const kwp = (value) => `${brief(value)} ${t('unit.kwp')}`
  const dateTime = (time) => dates('dateTime').format(new Date(time))

  return {
    locale,
    number,
    brief,
    degrees,
    point,
    bearing,
    decimalMark: () => (brief(1.5).includes(',') ? ',' : '.'),
    points: () => list('compass.points'),
    pointName: (azimuthDeg) => list('compass.names')[cardinalIndex(azimuthDeg)],
    // Hermes has no `signDisplay` on iOS.
    difference: (deg, decimals) =>
      ['−', '', '+'][Math.sign(deg) + 1] + degrees(Math.abs(deg), decimals),
    plane: ({ tiltDeg, azimuthDeg }) => `${degrees(tiltDeg)} · ${bearing(azimuthDeg)}`,
    place: ({ latitude, longitude }) => `${coordinate(latitude, 0)}, ${coordinate(longitude, 90)}`,
    percent: (value, decimals) => number(value, decimals) + t('unit.percent'),
    kwh: (value) => `${number(value)} kWh`,
    kwp,
    kwhPerKwp: (value) => `${number(value)} kWh/${t('unit.kwp')}`,
    month: (month) => list('months')[month],
    date: (time) => dates('date').format(new Date(time)),
    time: (time) => dates('time').format(new Date(time)),
    dateTime,
    system: ({ peakPowerKw, systemLossPct, mounting }) =>
      `${kwp(peakPowerKw)} · ${t('unit.losses', { value: brief(systemLossPct) })} · ${t(`mounting.${mounting}`)}`,
    // Two standard deviations either way hold about 19 years in 20.
    yearlyRange: ({ yearlyYieldKwh: mean, yearlyDeviationKwh: deviation }) =>
      t('result.range', {
        low: number(Math.max(0, mean - 2 * deviation)),
        high: number(mean + 2 * deviation),
      }),
    source: ({ radiationDb, fetchedAt }) =>
      t('result.source', { database: radiationDb ?? 'PVGIS', time: dateTime(fetchedAt) }),
    targetSource: ({ source }) => t(`target.source.${source === 'pending' ? 'kept' : source}`),
    row: (row) => (row === null ? t('rows.none') : t('rows.numbered', { row })),
    failure: ({ reason, details }) => t([`problem.${reason}`, 'problem.unexpected'], details),
    problem: ({ error, ...details }) => t(`problem.${error}`, details),
  }
}
