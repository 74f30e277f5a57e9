import { createChooser } from '../../solar/optimum'
import { Failure } from '../../utils/failure'

const HTTP_500 = new Failure('serviceFault', { status: 500 })
const createAnswer = (slopeDeg, aspectDeg, yearlyKwh) => ({ slopeDeg, aspectDeg, yearlyKwh })

/** Runs the chooser against scripted `answers`, and returns its promise and the request mock. */
function runChooser(siteFields, ...answers) {
  const site = { longitude: 20, peakPowerKw: 5, systemLossPct: 0, mounting: 'free', ...siteFields }
  const sendRequest = jest.fn(async () => {
    const answer = answers.shift()
    if (answer instanceof Failure) throw answer
    return answer
  })
  return { figures: createChooser(site, sendRequest).choose(null), sendRequest }
}

test('north of 23.5° only the optimalangles request is sent', async () => {
  const { figures, sendRequest } = runChooser({ latitude: 48 }, createAnswer(36, -2, 1000))
  await figures
  expect(sendRequest.mock.calls).toEqual([
    [{ lat: 48, lon: 20, peakpower: 5, loss: 0, optimalangles: 1 }],
  ])
})

test('a building-integrated site sends mountingplace', async () => {
  const { figures, sendRequest } = runChooser(
    { latitude: 48, mounting: 'building' },
    createAnswer(36, 0, 1000)
  )
  await figures
  expect(sendRequest.mock.calls[0][0].mountingplace).toBe('building')
})

test.each([
  [23, 0],
  [0, 0],
  [-34, 180],
])('at latitude %d the second request faces aspect %d', async (latitude, aspect) => {
  const { figures, sendRequest } = runChooser(
    { latitude },
    createAnswer(20, 0, 1000),
    createAnswer(20, 0, 1000)
  )
  await figures
  expect(sendRequest.mock.calls[1][0]).toMatchObject({ optimalinclination: 1, aspect })
})

test('a flat southern optimum loses to the higher yield, stored with the requested aspect', async () => {
  const { figures } = runChooser(
    { latitude: -34 },
    createAnswer(-1, 0, 1300),
    createAnswer(34, -179, 1500)
  )
  expect(await figures).toMatchObject({
    optimalTiltDeg: 34,
    pvgisAspectDeg: 180,
    optimalAzimuthDeg: 0,
    cardinal: 'N',
  })
})

test('the first answer wins a tie', async () => {
  const { figures } = runChooser(
    { latitude: -20 },
    createAnswer(16, -139, 1440),
    createAnswer(20, -179, 1440)
  )
  expect((await figures).optimalAzimuthDeg).toBe(41)
})

test('a slope of -1 is stored as flat', async () => {
  const { figures } = runChooser(
    { latitude: 1 },
    createAnswer(90, -180, 700),
    createAnswer(-1, 0, 1470)
  )
  expect((await figures).optimalTiltDeg).toBe(0)
})

test('a slope over 90 is discarded at any latitude, whatever its yield', async () => {
  const { figures } = runChooser(
    { latitude: 50 },
    createAnswer(91, 0, 2000),
    createAnswer(38, 0, 1000)
  )
  expect((await figures).optimalTiltDeg).toBe(38)
})

test('HTTP 500 on the first request falls back to optimalinclination', async () => {
  const { figures } = runChooser({ latitude: 50 }, HTTP_500, createAnswer(38, 0, 1000))
  expect((await figures).optimalTiltDeg).toBe(38)
})

test('HTTP 500 on both falls back to the latitude fit', async () => {
  const { figures, sendRequest } = runChooser(
    { latitude: 6 },
    HTTP_500,
    HTTP_500,
    createAnswer(8, 0, 1400)
  )
  await figures
  expect(sendRequest.mock.calls[2][0]).toMatchObject({ angle: 8, aspect: 0 })
})

test('the first answer is not used when a required second request fails', async () => {
  const { figures } = runChooser(
    { latitude: -34 },
    createAnswer(-1, 0, 1300),
    new Failure('timeout')
  )
  await expect(figures).rejects.toMatchObject({ reason: 'timeout' })
})
