import { Platform } from 'react-native'
import { Text } from 'react-native-svg'
import colors from '../colors.json'

const FONT = Platform.select({ web: 'Roboto, system-ui, sans-serif' })

/** Text in a drawing, centred on `at`. */
export default function Lettering({
  at: [x, y],
  size,
  fill = colors.muted,
  anchor = 'middle',
  children,
}) {
  return (
    <Text
      x={x}
      y={y + size * 0.35}
      fill={fill}
      fontFamily={FONT}
      fontSize={size}
      fontWeight='600'
      textAnchor={anchor}
    >
      {children}
    </Text>
  )
}
