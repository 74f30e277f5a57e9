import { figuresFor, notesFor } from '../../localization/instruction'
import { isFresh, kwhPerKwp, planeOf } from '../../solar/result'
import { targetOf } from '../../solar/target'
import { markup } from './markup'
import { compassDrawing, monthsDrawing, panelDrawing } from './reportDrawings'
import { REPORT_STYLE } from './reportStyle'

/** The recommended plane, and the one that was chosen in its place, as far as each is known. */
function planesOf({ record, siteYield }, { t, format }) {
  const { result, plan } = record
  const target = targetOf(record)
  const chosen = target && target.source !== 'best' ? target : plan.roof
  const estimate = chosen && siteYield?.estimate(chosen)
  const aYear = (kwh) => t('result.aYear', { kwh: format.kwh(kwh) })
  return [
    result && {
      title: t('report.recommended'),
      className: 'sun',
      plane: planeOf(result),
      lines: [aYear(result.yearlyYieldKwh), format.kwhPerKwp(kwhPerKwp(result))],
      monthlyKwh: result.monthlyYieldKwh,
    },
    chosen && {
      title: t(chosen === target ? 'report.chosen' : 'report.roof'),
      className: 'chosen',
      plane: chosen,
      lines: estimate
        ? [
            aYear(estimate.yearlyKwh),
            t('roof.ofBest', { percent: format.percent(estimate.percentOfBest) }),
            markup`<small>${t('roof.estimate')}</small>`,
          ]
        : [],
      monthlyKwh: estimate?.monthlyKwh,
    },
  ].filter(Boolean)
}

const planeBox = ({ title, plane, lines }, format) => markup`<section class="plane">
  <div><small>${title}</small><b>${format.plane(plane)}</b>${lines.map((line) => markup`<p>${line}</p>`)}</div>
  ${panelDrawing(plane.tiltDeg)}${compassDrawing(plane.azimuthDeg, format)}
</section>`

function measurementCell(measurement, { t, format }) {
  if (!measurement) return markup`<td>${t('history.missing')}</td>`
  const { measured, difference } = figuresFor(measurement, format)
  const { log, within } = measurement
  return markup`<td>
    <b>${measured}</b> (${difference}) ${!within && markup`<mark>${t('history.offTarget')}</mark>`}
    <small>${format.dateTime(log.createdAt)} · ${notesFor(log, t)}</small>
  </td>`
}

function rowsTable(rows, target, text) {
  const { t, format } = text
  const line = ({ row, tilt, azimuth }) =>
    markup`<tr><td>${format.row(row)}</td>${measurementCell(tilt, text)}${measurementCell(azimuth, text)}</tr>`
  return markup`<h2>${t('report.rows')}</h2>
    ${target && markup`<p>${t('target.is', { source: format.plane(target) })}</p>`}
    <table>
      <thead><tr><th>${t('table.row')}</th><th>${t('kind.tilt')}</th><th>${t('kind.azimuth')}</th></tr></thead>
      ${rows.map(line)}
    </table>`
}

/** A page for the client, as HTML that needs nothing from the network. */
export function siteReport(job, text) {
  const { t, format } = text
  const { record, rows, nowMs } = job
  const { site, result } = record
  const planes = planesOf(job, text)
  const series = planes.filter(({ monthlyKwh }) => monthlyKwh)
  const legend = series.map(
    ({ title, className }) =>
      markup`<svg class="swatch"><rect class="${className}" width="10" height="10"/></svg><small>${title}</small>`
  )

  return markup`<!doctype html>
<html lang="${format.locale}">
<head><meta charset="utf-8"><title>${site.name}</title><style>${REPORT_STYLE}</style></head>
<body>
  <header><b>Noonmark · ${t('report.title')}</b><span>${format.date(nowMs)}</span></header>
  <h1>${site.name}</h1>
  <p>${format.place(site)} · ${format.system(site)}</p>
  ${result && !isFresh(result) && markup`<p><mark>${t('report.stale')}</mark></p>`}
  <div class="planes">${planes.map((plane) => planeBox(plane, format))}</div>
  ${series.length > 0 && markup`<h2>${t('roof.months')} (kWh) ${legend}</h2>`}
  ${series.length > 0 && monthsDrawing(series, format)}
  ${rows.length > 0 && rowsTable(rows, targetOf(record), text)}
  <footer>
    <p>${t('report.basis')}</p>
    ${result && markup`<p>${t('about.credit')} ${format.source(result)}</p>`}
  </footer>
</body>
</html>`.markup
}
