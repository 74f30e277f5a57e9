import { fireEvent, screen } from '@testing-library/react-native'
import { CAPE_TOWN, PARIS } from '../support/fixtures'
import { createMemoryStorage } from '../support/memoryStorage'
import { advanceTime, renderApp } from '../support/renderApp'
import { buildStorageEntries } from '../support/seedStorage'

const TOUCH_MS = 80

const pvgis = { get: jest.fn(() => new Promise(() => {})) }
let entries

const renderSites = (serviceOptions) =>
  renderApp({ name: 'Sites' }, { storage: createMemoryStorage(entries), pvgis, ...serviceOptions })

const queryMountedText = (text) => screen.queryByText(text, { includeHiddenElements: true })

async function startPress(text) {
  fireEvent(screen.getByText(text), 'pressIn')
  await advanceTime(TOUCH_MS)
}

async function finishPress(text) {
  fireEvent.press(screen.getByText(text))
  await advanceTime(TOUCH_MS)
}

async function pressText(text) {
  await startPress(text)
  await finishPress(text)
}

beforeAll(async () => {
  entries = await buildStorageEntries({ sites: [PARIS, CAPE_TOWN] })
  jest.useFakeTimers()
})

beforeEach(() => pvgis.get.mockClear())

test('press-in mounts the next screen without showing it', async () => {
  await renderSites()
  await startPress(PARIS.name)
  expect(queryMountedText('Optimal tilt')).not.toBeNull()
  expect(queryMountedText('Optimal tilt')).not.toBeVisible()
})

test('the press shows the screen that press-in mounted', async () => {
  await renderSites()
  await startPress(PARIS.name)
  const preloadedText = queryMountedText('Optimal tilt')
  await finishPress(PARIS.name)
  expect(preloadedText).toBeVisible()
})

test('the screen of a cancelled press unmounts', async () => {
  await renderSites()
  await startPress(PARIS.name)
  await advanceTime(1000)
  expect(queryMountedText('Optimal tilt')).toBeNull()
})

test('a press that outlasts the preload still opens the screen', async () => {
  await renderSites()
  await startPress('Compare')
  await advanceTime(2000)
  await finishPress('Compare')
  expect(screen.getByText('kWh per kWp')).toBeVisible()
})

test('after a cancelled press, a press on another site opens that site', async () => {
  await renderSites()
  await startPress(PARIS.name)
  await pressText(CAPE_TOWN.name)
  expect(screen.getByRole('heading', { name: CAPE_TOWN.name })).toBeVisible()
})

test('a screen reader’s press does not reuse a form that was preloaded for another site', async () => {
  await renderSites()
  await pressText(PARIS.name)
  await startPress('Edit')
  fireEvent.press(screen.getByLabelText('Back'))
  fireEvent.press(screen.getByLabelText('Add site'))
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('')
})

test('a tap shorter than a frame mounts one screen', async () => {
  await renderSites()
  fireEvent(screen.getByText(PARIS.name), 'pressIn')
  await finishPress(PARIS.name)
  expect(screen.getAllByText('Optimal tilt', { includeHiddenElements: true })).toHaveLength(1)
})

test('a preloaded site sends no request until it opens', async () => {
  await renderSites()
  await startPress(PARIS.name)
  expect(pvgis.get).not.toHaveBeenCalled()
  await finishPress(PARIS.name)
  expect(pvgis.get).toHaveBeenCalledTimes(1)
})

test('a preloaded instrument starts no sensor and takes no wake lock', async () => {
  const phone = await renderSites()
  await pressText(PARIS.name)
  await startPress('Align tilt')
  expect(phone.output.getState()).toMatchObject({ listeners: 0, awake: 0 })
  await finishPress('Align tilt')
  expect(phone.output.getState()).toMatchObject({ listeners: 1, awake: 1 })
})

test('a preloaded compass requests no permission until it opens', async () => {
  const requestPermission = jest.fn(async () => false)
  await renderSites({ location: { requestPermission } })
  await pressText(PARIS.name)
  await startPress('Align direction')
  expect(requestPermission).not.toHaveBeenCalled()
  await finishPress('Align direction')
  expect(requestPermission).toHaveBeenCalledTimes(1)
})

test('a cancelled press does not undo going back', async () => {
  await renderSites()
  await pressText(PARIS.name)
  await startPress('Align tilt')
  fireEvent.press(screen.getByLabelText('Back'))
  await advanceTime(2000)
  expect(screen.getByText(CAPE_TOWN.name)).toBeVisible()
  expect(queryMountedText('Measured')).toBeNull()
})
