import { readFileSync } from 'node:fs'
import Papa from 'papaparse'

export const readJsonFile = (path) => JSON.parse(readFileSync(path, 'utf8'))

export const readCsvFile = (path) =>
  Papa.parse(readFileSync(path, 'utf8'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data
