import { cosDeg } from '../../solar/angles'
import { planSeasons, seasonIn } from '../../solar/seasons'

const IDEAL_TILTS = [60, 60, 60, 20, 20, 20, 20, 20, 20, 60, 60, 60]
const getMonthlyKwh = (tiltDeg) => IDEAL_TILTS.map((idealDeg) => 100 * cosDeg(tiltDeg - idealDeg))
const [twiceAYear] = planSeasons(getMonthlyKwh).schedules

test('two changes a year find both seasons, one spanning the new year', () => {
  expect(twiceAYear.seasons).toMatchObject([
    { fromMonth: 3, toMonth: 8, tiltDeg: 20 },
    { fromMonth: 9, toMonth: 2, tiltDeg: 60 },
  ])
})

test('the gain is relative to the best fixed tilt', () => {
  expect(twiceAYear.gainPct).toBeCloseTo(100 / cosDeg(20) - 100, 6)
})

test('January is in the season that spans the new year', () => {
  expect(seasonIn(twiceAYear.seasons, 0).tiltDeg).toBe(60)
})

test('the off-grid tilt maximises the worst month', () => {
  const { offGrid } = planSeasons((tiltDeg) =>
    getMonthlyKwh(tiltDeg).with(11, 20 * cosDeg(tiltDeg - 70))
  )
  expect(offGrid).toEqual({ tiltDeg: 70, month: 11, kwh: 20 })
})

test('there is no off-grid tilt when a month has no sun', () => {
  expect(planSeasons((tiltDeg) => getMonthlyKwh(tiltDeg).with(11, 0)).offGrid).toBeNull()
})
