import * as fc from 'fast-check'
import { makeTypicalYear } from '../../dev/standIns/typicalYear'
import { wrapDeg } from '../../solar/angles'
import { condenseClimate } from '../../solar/climate'
import { createSiteYield } from '../../solar/siteYield'
import { packStates, unpackStates } from '../../solar/skyStates'
import { yieldContours } from '../../solar/yieldContours'
import { createYieldModel } from '../../solar/yieldModel'
import { sum } from '../../utils/math'
import { anyBearing, anyTilt } from '../support/arbitraries'
import { NAIROBI, PARIS, SYDNEY, TROMSO } from '../support/fixtures'
import { hourlyModel } from '../support/hourlyModel'

const PARIS_CLIMATE = condenseClimate(makeTypicalYear(PARIS))
const MONTHLY_KWH = [2, 60, 100, 130, 140, 150, 150, 140, 110, 80, 50, 1]

const createResult = (overrides) => ({
  optimalTiltDeg: 37,
  optimalAzimuthDeg: 178,
  yearlyYieldKwh: sum(MONTHLY_KWH),
  monthlyYieldKwh: MONTHLY_KWH,
  inputs: { peakPowerKw: 2, mounting: 'free' },
  ...overrides,
})

describe.each([
  [PARIS, {}],
  [SYDNEY, {}],
  [TROMSO, {}],
  [NAIROBI, { afternoonCloud: 0.4 }],
])('against all 8,760 hours at %j', (position, weather) => {
  const year = makeTypicalYear(position, weather)
  const climate = condenseClimate(year)
  const model = createYieldModel(climate)
  const getHourlyYield = hourlyModel(year)

  test('percent of best is within 0.5 points', () => {
    const best = model.bestPlane()
    const modelBest = model.yearlyKwhPerKwp(best.tiltDeg, best.azimuthDeg)
    const hourlyBest = getHourlyYield(best.tiltDeg, best.azimuthDeg)
    fc.assert(
      fc.property(anyTilt, anyBearing, (tiltDeg, azimuthDeg) => {
        const difference =
          model.yearlyKwhPerKwp(tiltDeg, azimuthDeg) / modelBest -
          getHourlyYield(tiltDeg, azimuthDeg) / hourlyBest
        expect(100 * Math.abs(difference)).toBeLessThan(0.5)
      })
    )
  })

  test('the climate fits 8 KB', () => {
    expect(JSON.stringify(climate).length).toBeLessThan(8000)
  })
})

test('a flat panel yields the same in every direction', () => {
  const { yearlyKwhPerKwp } = createYieldModel(PARIS_CLIMATE)
  fc.assert(
    fc.property(anyBearing, (azimuthDeg) => {
      expect(yearlyKwhPerKwp(0, azimuthDeg)).toBe(yearlyKwhPerKwp(0, 180))
    })
  )
})

test('mirroring the sky across the equator mirrors the yields', () => {
  const mirrorBearing = (bearingDeg) => wrapDeg(180 - bearingDeg)
  const mirrorState = (state) => ({ ...state, sunAzimuthDeg: mirrorBearing(state.sunAzimuthDeg) })
  const northern = createYieldModel(PARIS_CLIMATE)
  const southern = createYieldModel(
    PARIS_CLIMATE.map((month) => packStates(unpackStates(month).map(mirrorState)))
  )
  fc.assert(
    fc.property(anyTilt, anyBearing, (tiltDeg, azimuthDeg) => {
      expect(southern.yearlyKwhPerKwp(tiltDeg, mirrorBearing(azimuthDeg))).toBeCloseTo(
        northern.yearlyKwhPerKwp(tiltDeg, azimuthDeg),
        2
      )
    })
  )
})

test.each([-90, -66, -23, 0, 23, 66, 90])(
  'yields are finite and positive at latitude %d',
  (latitude) => {
    const { yearlyKwhPerKwp } = createYieldModel(
      condenseClimate(makeTypicalYear({ latitude, longitude: 180 }))
    )
    fc.assert(
      fc.property(anyTilt, anyBearing, (tiltDeg, azimuthDeg) => {
        expect(yearlyKwhPerKwp(tiltDeg, azimuthDeg)).toBeGreaterThan(0)
        expect(yearlyKwhPerKwp(tiltDeg, azimuthDeg)).toBeLessThan(3000)
      })
    )
  }
)

test('building-integrated mounting yields less than free-standing', () => {
  const getYield = (mounting) =>
    createYieldModel(PARIS_CLIMATE, { mounting }).yearlyKwhPerKwp(35, 180)
  expect(getYield('building')).toBeLessThan(0.98 * getYield('free'))
})

describe('scaled to a result', () => {
  test.each([PARIS, TROMSO])('the optimum reproduces each monthly yield at $name', (position) => {
    const siteYield = createSiteYield(condenseClimate(makeTypicalYear(position)), createResult())
    expect(siteYield.monthlyKwh(siteYield.best)).toEqual(
      MONTHLY_KWH.map((kwh) => expect.closeTo(kwh, 9))
    )
  })

  test('the optimum reproduces the yearly yield of a result without months', () => {
    const siteYield = createSiteYield(PARIS_CLIMATE, createResult({ monthlyYieldKwh: null }))
    expect(sum(siteYield.monthlyKwh(siteYield.best))).toBeCloseTo(sum(MONTHLY_KWH), 9)
  })

  test('no plane exceeds 100 percent of the result', () => {
    const siteYield = createSiteYield(PARIS_CLIMATE, createResult({ optimalTiltDeg: 10 }))
    fc.assert(
      fc.property(anyTilt, anyBearing, (tiltDeg, azimuthDeg) => {
        expect(siteYield.estimate({ tiltDeg, azimuthDeg }).percentOfBest).toBeLessThanOrEqual(100)
      })
    )
  })

  test('every vertex of the 95 percent contour yields 95 percent', () => {
    const siteYield = createSiteYield(PARIS_CLIMATE, createResult())
    const [{ rings }] = yieldContours(siteYield, [95])
    expect(rings).toHaveLength(1)
    for (const plane of rings[0]) expect(siteYield.estimate(plane).percentOfBest).toBeCloseTo(95, 0)
  })
})
