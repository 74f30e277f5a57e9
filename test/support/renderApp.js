import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../../App'
import { createTestServices } from './testServices'

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))

/**
 * Renders the app at `route` under fake timers, and returns the simulated phone. `serviceOptions`
 * are those of `createTestServices`.
 */
export async function renderApp(route, serviceOptions) {
  const { phone, services } = createTestServices({
    controls: { tiltDeg: 12, headingDeg: 250 },
    ...serviceOptions,
  })
  render(<App services={services} initialState={{ routes: [route] }} />)
  await advanceTime(0)
  await advanceTime(0)
  for (const square of screen.queryAllByTestId('square')) {
    fireEvent(square, 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } })
  }
  await advanceTime(1000)
  return phone
}
