import { sum } from '../utils/math.js'
import { isFresh, kwhPerKwp } from './result.js'

export const MEASURES = { perKwp: kwhPerKwp, yearly: (result) => result.yearlyYieldKwh }

/** Sites with a fresh result, best first, and their total. The others are listed apart. */
export function rankSites(records, measure) {
  const counted = records.filter(({ result }) => isFresh(result))
  return {
    ranked: counted
      .map((record) => ({ record, value: MEASURES[measure](record.result) }))
      .sort((a, b) => b.value - a.value),
    uncounted: records.filter(({ result }) => !isFresh(result)),
    totalKwh: sum(counted.map(({ result }) => result.yearlyYieldKwh)),
    totalKwp: sum(counted.map(({ site }) => site.peakPowerKw)),
  }
}
