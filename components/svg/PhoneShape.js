import { G, Path, Rect } from 'react-native-svg'
import colors from '../colors.json'

/** A phone seen from above, centred on the origin, with its earpiece at the top. */
export default function PhoneShape({ transform, fill = colors.screen }) {
  return (
    <G transform={transform}>
      <Rect
        x={-8}
        y={-15}
        width={16}
        height={30}
        rx={3}
        fill={fill}
        stroke={colors.go}
        strokeWidth={2}
      />
      <Path d='M-2,-11h4' stroke={colors.go} strokeWidth={2} />
    </G>
  )
}
