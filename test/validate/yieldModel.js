import { readdirSync } from 'node:fs'
import { condenseClimate } from '../../solar/climate'
import { planSeasons } from '../../solar/seasons'
import { createYieldModel } from '../../solar/yieldModel'
import { sum } from '../../utils/math'
import { hourlyModel } from '../support/hourlyModel'
import { readCsvFile, readJsonFile } from './dataFiles'

// Percent gained by 2, 4 and 12 tilt changes a year, from the model over all 8,760 hours.
const SEASONAL_GAINS = [
  { yearName: 'it-45n8e_tmy_v53_2005-2023', azimuthDeg: 180, gains: [4.2, 4.7, 5.1] },
  { yearName: 'ar-mardelplata_tmy', azimuthDeg: 0, gains: [5.3, 5.9, 6.4] },
]

// July of this typical year is July 2020, which the hourly series also cover.
const SERIES_YEAR_NAME = 'it-45n8e_tmy_v52_2005-2020'
const JULY_INDEX = 6

const loadModel = (directory, yearName) =>
  createYieldModel(condenseClimate(readJsonFile(`${directory}/tmy/${yearName}.json`)))

function checkReferenceTable(directory, fileName) {
  const year = readJsonFile(`${directory}/tmy/${fileName.replace('.csv', '.json')}`)
  const rows = readCsvFile(`${directory}/reference/${fileName}`)
  const climate = condenseClimate(year)
  const { yearlyKwhPerKwp, bestPlane } = createYieldModel(climate)
  const { tiltDeg, azimuthDeg } = bestPlane()
  const bestKwh = yearlyKwhPerKwp(tiltDeg, azimuthDeg)
  const errors = rows.map((row) =>
    Math.abs((100 * yearlyKwhPerKwp(row.tilt_deg, row.azimuth_deg)) / bestKwh - row.percent_of_best)
  )

  const getHourlyYield = hourlyModel(year)
  const referenceBest = rows.find(({ kind }) => kind === 'best')
  const bestRatio =
    getHourlyYield(tiltDeg, azimuthDeg) /
    getHourlyYield(referenceBest.tilt_deg, referenceBest.azimuth_deg)
  return [
    {
      name: `${fileName}, worst error of ${rows.length} planes in points`,
      value: Math.max(...errors),
      limit: 0.5,
    },
    {
      name: `${fileName}, yield lost by the best plane in %`,
      value: 100 * (1 - bestRatio),
      limit: 0.1,
    },
    {
      name: `${fileName}, stored climate in bytes`,
      value: JSON.stringify(climate).length,
      limit: 8000,
    },
  ]
}

function checkJulySeries(directory, fileName) {
  const { inputs, outputs } = readJsonFile(`${directory}/series/${fileName}`)
  const { slope, azimuth } = inputs.mounting_system.fixed
  const { peak_power: peakPowerKw, system_loss: lossPct } = inputs.pv_module
  const expectedKwh = sum(
    outputs.hourly.filter(({ time }) => time.startsWith('202007')).map((hour) => hour.P / 1000)
  )
  const kwhPerKwp = loadModel(directory, SERIES_YEAR_NAME).monthlyKwhPerKwp(
    slope.value,
    azimuth.value + 180
  )[JULY_INDEX]
  // The unscaled model assumes 14% of losses.
  const actualKwh = (kwhPerKwp * peakPowerKw * (100 - lossPct)) / 86
  return {
    name: `${fileName}, July error in %`,
    value: 100 * Math.abs(actualKwh / expectedKwh - 1),
    limit: 2,
  }
}

function checkSeasonalGains(directory, { yearName, azimuthDeg, gains }) {
  const model = loadModel(directory, yearName)
  const { schedules } = planSeasons((tiltDeg) => model.monthlyKwhPerKwp(tiltDeg, azimuthDeg))
  const errors = schedules.map(({ gainPct }, index) => Math.abs(gainPct - gains[index]))
  return {
    name: `${yearName}, worst seasonal gain error in points`,
    value: Math.max(...errors),
    limit: 0.3,
  }
}

export const validateYieldModel = (directory) => [
  ...readdirSync(`${directory}/reference`).flatMap((fileName) =>
    checkReferenceTable(directory, fileName)
  ),
  ...readdirSync(`${directory}/series`).map((fileName) => checkJulySeries(directory, fileName)),
  ...SEASONAL_GAINS.map((reference) => checkSeasonalGains(directory, reference)),
]
