import { condenseClimate } from '../../solar/climate'
import { sleep } from '../../store/time'
import { remember } from './phone'
import { answerPvcalc } from './pvcalc'
import { makeTypicalYear } from './typicalYear'

const json = (status, value) => ({ status, body: JSON.stringify(value) })

export const FAULTS = {
  400: () => json(400, { message: 'Location over the sea', status: 400 }),
  429: () => json(429, { message: 'Too many requests' }),
  500: () => json(500, { message: 'Internal server error' }),
  'HTML page': () => ({ status: 200, body: '<html><body>Sign in to this network</body></html>' }),
  'never answers': () => new Promise(() => {}),
  'network error': () => Promise.reject(new Error('Network Error')),
}

/**
 * Answers for any coordinates from one made-up year. The phone's `pvgis` control is the name of a
 * behaviour, or `{ plane: { slope, aspect } }` to dictate the optimum. `live` is the real client.
 */
export function createPvgisStandIn(phone, clock, live) {
  const climates = new Map()

  return {
    async get(endpoint, parameters, signal) {
      const { pvgis: behaviour, latencyMs } = phone.getState()
      remember(phone, 'requests', { endpoint, ...parameters })
      if (behaviour === 'Live PVGIS') return live.get(endpoint, parameters, signal)
      await sleep(clock, latencyMs)
      if (FAULTS[behaviour]) return FAULTS[behaviour]()

      const afternoonCloud = behaviour === 'clear mornings' ? 0.4 : 0
      const makeYear = () =>
        makeTypicalYear({ latitude: parameters.lat, longitude: parameters.lon }, { afternoonCloud })
      if (endpoint === 'tmy')
        return behaviour === 'no climate' ? FAULTS[500]() : json(200, makeYear())

      const key = [parameters.lat, parameters.lon, afternoonCloud].join()
      if (!climates.has(key)) climates.set(key, condenseClimate(makeYear()))
      return json(200, answerPvcalc(climates.get(key), parameters, behaviour))
    },
  }
}
