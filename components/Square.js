import { useState } from 'react'
import { View } from 'react-native'

const MAX_SIZE = 540

/** Takes the height that is left over, and gives its child the side of the largest square in it. */
export default function Square({ minSize, children }) {
  const [size, setSize] = useState(0)
  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)))
  }
  return (
    <View testID='square' className='grow' style={{ minHeight: minSize }} onLayout={handleLayout}>
      <View className='absolute inset-0 items-center justify-center'>
        {size > 0 && children(size)}
      </View>
    </View>
  )
}
