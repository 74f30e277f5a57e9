import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { createStore } from 'zustand/vanilla'
import { NoonmarkContext } from '../../hooks/useApp'
import { UNFOCUSED_UPDATE_DELAY_MS, useScreenStore } from '../../hooks/useScreenStore'
import { clock } from '../../services/clock'

jest.useFakeTimers()

const Stack = createNativeStackNavigator()
const navigation = createNavigationContainerRef()
const store = createStore(() => ({ text: '' }))

function TextScreen({ route }) {
  return <Text testID={route.name}>{useScreenStore(store, (state) => state.text)}</Text>
}

const getScreenText = (name) => screen.getByTestId(name, { includeHiddenElements: true })

beforeEach(() => {
  store.setState({ text: 'old' })
  render(
    <NoonmarkContext value={{ services: { clock } }}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name='Unfocused' component={TextScreen} />
          <Stack.Screen name='Focused' component={TextScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </NoonmarkContext>
  )
  act(() => navigation.navigate('Focused'))
  act(() => store.setState({ text: 'new' }))
})

test('only the focused screen renders a store update immediately', () => {
  expect(getScreenText('Focused')).toHaveTextContent('new')
  expect(getScreenText('Unfocused')).toHaveTextContent('old')
})

test('an unfocused screen renders the update after the delay', () => {
  act(() => jest.advanceTimersByTime(UNFOCUSED_UPDATE_DELAY_MS))
  expect(getScreenText('Unfocused')).toHaveTextContent('new')
})

test('regaining focus flushes the pending update', () => {
  act(() => navigation.goBack())
  expect(getScreenText('Unfocused')).toHaveTextContent('new')
})
