import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import List from '../../components/List'

jest.useFakeTimers()

const renderItem = ({ item }) => <Text>{item}</Text>

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent)
}

test('a layout event that arrives after its row was removed is ignored', () => {
  render(<List data={['first', 'second']} renderItem={renderItem} />)
  const handleLayout = findLayoutHandler(screen.getByText('second'))
  screen.rerender(<List data={['first']} renderItem={renderItem} />)
  expect(() => handleLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow()
})
