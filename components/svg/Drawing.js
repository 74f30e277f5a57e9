import { View } from 'react-native'
import Svg from 'react-native-svg'

/** With a `label` it is read out. Without one it only pictures the words beside it. */
export default function Drawing({ label, width, height = width, viewBox, overlay, children }) {
  const spoken = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true }
  return (
    <View className={overlay ? 'pointer-events-none absolute' : 'pointer-events-none'} {...spoken}>
      <Svg
        width={width}
        height={height}
        viewBox={viewBox}
        fill='none'
        strokeLinecap='round'
        strokeLinejoin='round'
      >
        {children}
      </Svg>
    </View>
  )
}
