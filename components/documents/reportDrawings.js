import { scaleBand, scaleLinear } from 'd3-scale'
import { range } from '../../utils/math'
import { needlePath, panelSide, polar } from '../svg/geometry'
import { markup } from './markup'

export function panelDrawing(tiltDeg) {
  const { panel, leg, angle, sun } = panelSide(tiltDeg, 60)
  const left = Math.min(-16, sun.cx - 10)
  return markup`<svg class="small" viewBox="${left} -74 92 92">
    <path class="wash" d="${angle}"/><path class="line" d="${leg}M${left + 4},0h84"/>
    <path class="panel" d="${panel}"/><circle class="sun" cx="${sun.cx}" cy="${sun.cy}" r="8"/>
  </svg>`
}

export function compassDrawing(azimuthDeg, format) {
  const letter = (deg) =>
    markup`<text transform="translate(${String(polar(deg, 34))})" y="4">${format.point(deg)}</text>`
  return markup`<svg class="small" viewBox="-46 -46 92 92">
    <circle class="line" r="44"/>${[0, 90, 180, 270].map(letter)}
    <path class="chosen" d="${needlePath(azimuthDeg, 25)}"/>
  </svg>`
}

/** Each of `series` is `{ className, monthlyKwh }`. The figures stand in rows beneath the bars. */
export function monthsDrawing(series, format) {
  const [width, floor, lineHeight] = [680, 84, 15]
  const slot = scaleBand(range(12), [16, width]).padding(0.3)
  const y = scaleLinear(
    [0, Math.max(1, ...series.flatMap(({ monthlyKwh }) => monthlyKwh))],
    [floor, 2]
  )
  const barWidth = slot.bandwidth() / series.length
  const label = (month, line, text) =>
    markup`<text x="${slot(month) + slot.bandwidth() / 2}" y="${floor + lineHeight * line}">${text}</text>`

  const draw = ({ className, monthlyKwh }, index) => [
    markup`<rect class="${className}" y="${floor + lineHeight * (index + 2) - 9}" width="10" height="10"/>`,
    monthlyKwh.map((kwh, month) => [
      markup`<path class="${className}" d="M${slot(month) + index * barWidth},${floor}V${y(kwh)}h${barWidth}V${floor}Z"/>`,
      label(month, index + 2, format.number(kwh)),
    ]),
  ]
  return markup`<svg viewBox="0 0 ${width} ${floor + lineHeight * (series.length + 1) + 4}">
    ${series.map(draw)}${range(12).map((month) => label(month, 1, format.month(month)))}
  </svg>`
}
