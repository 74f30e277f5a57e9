import { cosDeg, sinDeg } from '../../solar/angles'
import { roundTo } from '../../utils/math'

/** `[x, y]` at a bearing and a distance from the origin, with north up. In a path it prints as "x,y". */
export const polar = (bearingDeg, radius) => [
  roundTo(radius * sinDeg(bearingDeg), 2),
  roundTo(-radius * cosDeg(bearingDeg), 2),
]

/** Radial marks at each of these bearings. */
export const spokesPath = (bearings, from, to) =>
  bearings.map((deg) => `M${polar(deg, from)}L${polar(deg, to)}`).join('')

/** A slice of less than half a turn, clockwise. */
export const wedgePath = (fromDeg, toDeg, radius) =>
  `M0,0L${polar(fromDeg, radius)}A${radius},${radius} 0 0 1 ${polar(toDeg, radius)}Z`

/** An arrowhead through the origin. */
export const needlePath = (deg, length) =>
  `M${polar(deg, length)}L${polar(deg + 135, length * 0.5)}L${polar(deg + 180, length * 0.15)}L${polar(deg - 135, length * 0.5)}Z`

/** A panel in side view that rises to the right from the origin, and the sun that it faces. */
export function panelSide(tiltDeg, length) {
  const top = polar(90 - tiltDeg, length)
  const [x, y] = polar(-tiltDeg, length * 0.5)
  return {
    top,
    panel: `M0,0L${top}`,
    leg: `M${top}V0`,
    angle: wedgePath(90 - tiltDeg, 90, length * 0.5),
    sun: { cx: top[0] / 2 + x, cy: top[1] / 2 + y },
  }
}
