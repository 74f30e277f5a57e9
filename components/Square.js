import { useState } from 'react'
import { View } from 'react-native'

const MAX_SIZE = 420

/** Takes the height that is left over, and gives its child the side of the largest square in it. */
export default function Square({ minSize, children }) {
  const [size, setSize] = useState(minSize)
  const measure = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)))
  }
  return (
    <View className='grow' style={{ minHeight: minSize }} onLayout={measure}>
      <View className='absolute inset-0 items-center justify-center'>{children(size)}</View>
    </View>
  )
}
