import { View } from 'react-native'
import Caption from '../Caption'

/** Each item is a `text` with a `color` swatch or its own `mark`. */
export default function Legend({ items }) {
  return (
    <View aria-hidden className='max-w-full flex-row flex-wrap justify-center gap-x-2'>
      {items.map(({ text, color, mark }) => (
        <View key={text} className='flex-row items-center gap-1'>
          {mark ?? <View className='h-3 w-3 rounded-sm' style={{ backgroundColor: color }} />}
          <Caption>{text}</Caption>
        </View>
      ))}
    </View>
  )
}
