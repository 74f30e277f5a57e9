import { sunAt } from '../../solar/sun.js'

const { PI, sin, cos, exp, log, max, min } = Math
const RAD = PI / 180

function readHour(row, { latitude, longitude, irradiance_time_offset: offset }) {
  const [, year, month, day, hour] = row['time(UTC)'].match(/(....)(..)(..):(..)/).map(Number)
  const time = Date.UTC(year, month - 1, day, hour) + offset * 3.6e6
  const sun = sunAt(time, { latitude, longitude })
  const dayOfYear = Math.ceil((time - Date.UTC(year, 0, 1)) / 8.64e7)
  const G0 = 1367 * (1 + 0.03344 * cos((2 * PI * dayOfYear) / 365.25 - 0.048869))
  const h = sun.heightDeg * RAD
  return {
    h,
    sunAzimuth: sun.azimuthDeg * RAD,
    Bh: max(0, sin(h)) * min(G0, max(0, row['G(h)'] - row['Gd(h)']) / max(sin(h), 0.02)),
    Dh: row['Gd(h)'],
    G0,
    air: row.T2m,
    wind: max(0, row.WS10m),
  }
}

function absorbed({ h, sunAzimuth, Bh, Dh, G0 }, b, azimuth) {
  const c = sin(h) * cos(b) + cos(h) * sin(b) * cos(sunAzimuth - azimuth)
  const inFront = c > 0 && h > 0
  const F = (N) => (1 + cos(b)) / 2 + N * (sin(b) - b * cos(b) - PI * sin(b / 2) ** 2)
  const Kb = Bh / (G0 * sin(h))
  const ratio = h < 0.1 ? (sin(b) * cos(sunAzimuth - azimuth)) / (0.1 - 0.008 * h) : c / sin(h)
  const lit = F(0.00263 - 0.712 * Kb - 0.6883 * Kb ** 2) * (1 - Kb) + Kb * ratio
  const sky = b === 0 ? Dh : Dh * (inFront ? lit : F(0.25227))
  const beam = inFront ? ((Bh * c) / sin(h)) * ((1 - exp(-c / 0.155)) / (1 - exp(-1 / 0.155))) : 0
  const ground = (0.2 * ((inFront ? Bh : 0) + Dh) * (1 - cos(b))) / 2
  const through = (x) => 1 - exp(-((4 * x) / (3 * PI) - 0.074 * x * x) / 0.155)
  return (
    beam +
    sky * through(sin(b) + (PI - b - sin(b)) / (1 + cos(b))) +
    (b === 0 ? 0 : ground * through(sin(b) + (b - sin(b)) / (1 - cos(b))))
  )
}

/**
 * The yardstick for the app's condensed model: the published formulas in their papers' symbols,
 * over every hour of the year, with no shortcut. Gives kWh per kWp at 14% loss.
 */
export function hourlyModel(tmyReply, [U0, U1] = [26.9, 6.2]) {
  const hours = tmyReply.outputs.tmy_hourly
    .filter((row) => row['G(h)'] > 0)
    .map((row) => readHour(row, tmyReply.inputs.location))
  return (tiltDeg, azimuthDeg) => {
    let total = 0
    for (const hour of hours) {
      const G = absorbed(hour, tiltDeg * RAD, azimuthDeg * RAD)
      if (G <= 0) continue
      const L = log(G / 1000)
      const T = hour.air + G / (U0 + U1 * hour.wind) - 25
      const heat = -0.004702 * T + 0.000149 * T * L + 0.00017 * T * L * L + 0.000005 * T * T
      total += max(0, (G / 1000) * (1 - 0.017237 * L - 0.040465 * L * L + heat))
    }
    return total * 0.86
  }
}
