jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)

// This library takes a global Buffer to mean Node, and would then use Expo's UTF-8-only TextDecoder.
// Phones have no Buffer, so it is loaded without one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer
  globalThis.Buffer = undefined
  const library = jest.requireActual('@exodus/bytes/encoding.js')
  globalThis.Buffer = nodeBuffer
  return library
})

// Jest has no layout engine, so FlashList is given a 400 × 900 viewport and rows 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}))

require('react-native-reanimated').setUpTests()
