import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { createStore } from 'zustand/vanilla'
import { useScreenStore } from '../../hooks/useScreenStore'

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
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name='Unfocused' component={TextScreen} />
        <Stack.Screen name='Focused' component={TextScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
  act(() => navigation.navigate('Focused'))
  act(() => store.setState({ text: 'new' }))
})

test('only the focused screen renders a store update', () => {
  expect(getScreenText('Focused')).toHaveTextContent('new')
  expect(getScreenText('Unfocused')).toHaveTextContent('old')
})

test('an unfocused screen catches up when a back swipe reveals it', () => {
  fireEvent(getScreenText('Unfocused'), 'willAppear')
  expect(getScreenText('Unfocused')).toHaveTextContent('new')
})

test('a screen catches up when it regains focus', () => {
  act(() => navigation.goBack())
  expect(getScreenText('Unfocused')).toHaveTextContent('new')
})
