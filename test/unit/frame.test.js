import { frameFor } from '../../solar/frame'

const SOUTH_30 = { tiltDeg: 30, azimuthDeg: 180 }

test('a 200 cm panel at 30° rises 100 cm', () => {
  expect(frameFor(SOUTH_30, 200, 45).height).toBeCloseTo(100, 9)
})

// At 45° N the solstice sun at 10:00 is 16.29° high and 28.55° off south: 100 × cos 28.55° / tan 16.29°.
test('the gap clears the 10:00 solstice sun', () => {
  expect(frameFor(SOUTH_30, 200, 45).gap).toBeCloseTo(300.5, 0)
})

test('the southern hemisphere mirrors the northern', () => {
  expect(frameFor({ tiltDeg: 30, azimuthDeg: 0 }, 200, -45).spacing).toBeCloseTo(
    frameFor(SOUTH_30, 200, 45).spacing,
    9
  )
})

test('there is no spacing in polar night', () => {
  expect(frameFor(SOUTH_30, 200, 69.65).spacing).toBeNull()
})

test('flat panels need no gap', () => {
  expect(frameFor({ tiltDeg: 0, azimuthDeg: 180 }, 200, 69.65).gap).toBe(0)
})
