import * as v from 'valibot'
import { Failure } from '../utils/failure.js'
import { sum } from '../utils/math.js'
import { between, readJson } from '../utils/schemas.js'

export const Kwh = between(0, 1e7)
const Angle = v.object({ value: between(-360, 360) })
const orNull = (schema) => v.fallback(v.nullable(schema), null)

const PvcalcReply = v.object({
  inputs: v.object({
    meteo_data: orNull(v.object({ radiation_db: v.pipe(v.string(), v.maxLength(40)) })),
    mounting_system: v.object({ fixed: v.object({ slope: Angle, azimuth: Angle }) }),
  }),
  outputs: v.object({
    monthly: orNull(v.object({ fixed: v.pipe(v.array(v.object({ E_m: Kwh })), v.length(12)) })),
    totals: v.object({ fixed: v.object({ E_y: Kwh, SD_y: orNull(Kwh) }) }),
  }),
})

/** The body of a 200. Any other status throws the failure that it stands for. */
export function bodyOf({ status, body }) {
  if (status === 200) return body
  if (status === 400) throw new Failure(/\bsea\b/i.test(body) ? 'overSea' : 'noData')
  if (status === 429 || status === 529) throw new Failure('busy')
  throw new Failure('serviceFault', { status })
}

export function readPvcalc(body) {
  const reply = readJson(PvcalcReply, body)
  if (!reply) throw new Failure('badReply')
  const { slope, azimuth } = reply.inputs.mounting_system.fixed
  const { E_y: yearlyKwh, SD_y: yearlyDeviationKwh } = reply.outputs.totals.fixed
  const months = reply.outputs.monthly?.fixed.map((month) => month.E_m)
  const addsUp = months && Math.abs(sum(months) - yearlyKwh) <= 0.01 * yearlyKwh
  return {
    slopeDeg: slope.value,
    aspectDeg: azimuth.value,
    yearlyKwh,
    yearlyDeviationKwh,
    monthlyKwh: addsUp ? months : null,
    radiationDb: reply.inputs.meteo_data?.radiation_db ?? null,
  }
}
