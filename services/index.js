import { randomUUID } from 'expo-crypto'
import { clock } from './clock'
import { files } from './files'
import { location } from './location'
import { accelerometer, magnetometer } from './motion'
import { network } from './network'
import { createPvgis } from './pvgis'
import pvgisAddress from './pvgisAddress.json'
import { storage } from './storage'
import { system } from './system'
import { openTone } from './tone'

export const deviceServices = {
  pvgis: createPvgis(pvgisAddress.url),
  network,
  storage,
  files,
  location,
  accelerometer,
  magnetometer,
  system,
  openTone,
  clock,
  newId: randomUUID,
}
