import { fireEvent, screen } from '@testing-library/react-native'
import * as InstrumentCardModule from '../../components/align/InstrumentCard'
import * as FieldModule from '../../components/Field'
import * as ResultFiguresModule from '../../components/result/ResultFigures'
import * as ScreenModule from '../../components/Screen'
import { isSiteKey, ownerOf } from '../../store/format'
import { PARIS } from '../support/fixtures'
import { createMemoryStorage } from '../support/memoryStorage'
import { advanceTime, renderApp } from '../support/renderApp'
import { buildStorageEntries } from '../support/seedStorage'

let entries

function renderScreen(name, storage = createMemoryStorage(entries)) {
  const siteId = ownerOf(Object.keys(entries).find(isSiteKey))
  return renderApp({ name, params: { siteId, siteIds: [siteId] } }, { storage })
}

beforeAll(async () => {
  entries = await buildStorageEntries({
    sites: [PARIS],
    withClimates: true,
    rowCount: 1,
    calibrated: true,
  })
  jest.useFakeTimers()
})

afterEach(() => jest.restoreAllMocks())

test.each([
  ['Sites', '48.8500° N, 2.3500° E'],
  ['SiteForm', 'Use my location'],
  ['SiteResult', '180° S'],
  ['TiltAlignment', '12.0°'],
  ['DirectionAlignment', 'Turn left 70°'],
  ['LevelCalibration', 'Step 2 of 2'],
  ['History', '1 of 1 row aligned'],
  ['MyRoof', '100% of the best'],
  ['MeasureRoof', '250° WSW'],
  ['Compare', 'kWh per kWp'],
  ['CalculateAll', 'Every site is ready for a day with no signal'],
  ['Import', 'Choose a CSV file'],
  ['Settings', 'About the data'],
  ['Restore', 'Choose a backup file'],
])('%s renders "%s" without a React error', async (name, expectedText) => {
  const consoleError = jest.spyOn(console, 'error')
  await renderScreen(name)
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
  expect(consoleError).not.toHaveBeenCalled()
})

test.each(['TiltAlignment', 'DirectionAlignment'])('%s renders its dial', async (name) => {
  await renderScreen(name)
  expect(screen.getByTestId('dial', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('the empty state is not shown while storage is loading', async () => {
  await renderScreen('Sites', { ...createMemoryStorage(), keys: () => new Promise(() => {}) })
  expect(screen.queryByText('No sites yet')).toBeNull()
})

test('a screen reader can delete a site without swiping', async () => {
  await renderScreen('Sites')
  fireEvent(screen.getByTestId('site-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  })
  expect(screen.getByText('Delete “Paris workshop”?')).toBeOnTheScreen()
})

test('a screen reader is told that a row is selected', async () => {
  await renderScreen('Sites')
  fireEvent(screen.getByTestId('site-row'), 'longPress')
  expect(screen.getByTestId('site-row')).toBeSelected()
})

test('a keystroke in the site form re-renders only its own field', async () => {
  const renderField = jest.spyOn(FieldModule, 'default')
  await renderScreen('SiteForm')
  renderField.mockClear()
  fireEvent.changeText(screen.getByLabelText('Name'), 'Barn')
  expect(renderField.mock.calls.map(([props]) => props.label)).toEqual(['Name'])
})

test('a sensor sample re-renders neither the screen nor the instrument card', async () => {
  const renderSpies = [
    jest.spyOn(ScreenModule, 'default'),
    jest.spyOn(InstrumentCardModule, 'default'),
  ]
  const phone = await renderScreen('TiltAlignment')
  const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length)
  const countsBefore = getRenderCounts()
  phone.setState({ tiltDeg: 20 })
  await advanceTime(1000)
  expect(screen.getByText('20.0°')).toBeOnTheScreen()
  expect(countsBefore).not.toContain(0)
  expect(getRenderCounts()).toEqual(countsBefore)
})

test('a render error shows the recovery screen, which reopens the app with its data', async () => {
  jest.spyOn(console, 'error').mockImplementation()
  const renderFigures = jest.spyOn(ResultFiguresModule, 'default').mockImplementation(() => {
    throw new Error('Render failed')
  })
  await renderScreen('SiteResult')
  renderFigures.mockRestore()
  fireEvent.press(screen.getByText('Back to my sites'))
  await advanceTime(100)
  expect(screen.getByText(PARIS.name)).toBeOnTheScreen()
})
