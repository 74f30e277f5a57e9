import { atan2Deg } from '../solar/angles.js'

// In the phone's axes: x to the right, y to the top, z out of the screen.

export const add = (a, b) => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z })
export const scale = (a, factor) => ({ x: a.x * factor, y: a.y * factor, z: a.z * factor })
export const subtract = (a, b) => add(a, scale(b, -1))
export const dot = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z
export const length = (a) => Math.sqrt(dot(a, a))
export const unit = (a) => scale(a, 1 / (length(a) || 1))
export const mean = (vectors) => scale(vectors.reduce(add), 1 / vectors.length)

export const cross = (a, b) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
})

export const angleBetween = (a, b) => atan2Deg(length(cross(a, b)), dot(a, b))
