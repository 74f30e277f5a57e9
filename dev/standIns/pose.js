import { dot } from '../../instruments/vector.js'
import { bearingOf, cosDeg, sinDeg } from '../../solar/angles.js'

// The world's axes are x east, y north and z up.

const mix = (a, b, deg) => ({
  x: a.x * cosDeg(deg) + b.x * sinDeg(deg),
  y: a.y * cosDeg(deg) + b.y * sinDeg(deg),
  z: a.z * cosDeg(deg) + b.z * sinDeg(deg),
})

/** Turns the phone so that its axis `from` moves towards its axis `to`. */
const turn = (axes, [from, to, deg]) => ({
  ...axes,
  [from]: mix(axes[from], axes[to], deg),
  [to]: mix(axes[to], axes[from], -deg),
})

const FLAT = { x: { x: 1, y: 0, z: 0 }, y: { x: 0, y: 1, z: 0 }, z: { x: 0, y: 0, z: 1 } }

/** The phone's own axes, as directions in the world. */
const getPhoneAxes = ({ headingDeg, tiltDeg, spinDeg = 0, bumpDeg = 0 }) =>
  [
    ['y', 'x', headingDeg],
    ['z', 'y', tiltDeg],
    ['y', 'x', spinDeg],
    ['y', 'z', bumpDeg],
    ['x', 'z', bumpDeg],
  ].reduce(turn, FLAT)

const asSeenBy = (axes, vector) => ({
  x: dot(axes.x, vector),
  y: dot(axes.y, vector),
  z: dot(axes.z, vector),
})

const pointing = (bearingDeg, heightDeg, size = 1) => ({
  x: size * cosDeg(heightDeg) * sinDeg(bearingDeg),
  y: size * cosDeg(heightDeg) * cosDeg(bearingDeg),
  z: size * sinDeg(heightDeg),
})

/** In g, +z face up. */
export function gravityIn(pose) {
  const { x, y, z } = asSeenBy(getPhoneAxes(pose), FLAT.z)
  const { biasG = 0 } = pose
  return { x: x + biasG, y: y + biasG, z }
}

/** In µT. Steel pulls the field east and up. */
export function fieldIn(pose, { declinationDeg, dipDeg, strengthUt }) {
  const { x, y, z } = pointing(declinationDeg, -dipDeg, strengthUt)
  const { steelUt = 0 } = pose
  return asSeenBy(getPhoneAxes(pose), { x: x + 0.6 * steelUt, y, z: z + 0.8 * steelUt })
}

/** Where a plumb line over the screen's centre shades it, by following one ray of sunlight past it. */
export function shadowIn(pose, sun) {
  const bob = asSeenBy(getPhoneAxes(pose), FLAT.z)
  const ray = asSeenBy(getPhoneAxes(pose), pointing(sun.azimuthDeg, sun.heightDeg))
  const run = bob.z / ray.z
  return bearingOf(bob.x - run * ray.x, bob.y - run * ray.y)
}
