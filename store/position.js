import { Failure } from '../utils/failure'

const TIMEOUT_MS = 20_000

/** One fix, as `{ latitude, longitude, accuracy }`. The platform's own call can hang for ever. */
export async function findPosition({ location, clock }) {
  if (!(await location.requestPermission())) throw new Failure('locationDenied')
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Failure('noFix'))
    location.position().then(resolve, fail).finally(clock.after(TIMEOUT_MS, fail))
  })
}
