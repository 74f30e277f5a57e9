import { Circle } from 'react-native-svg'
import colors from '../colors.json'

export default function DialFace({ aligned }) {
  const [fill, stroke] = aligned ? [colors.go, colors.go] : [colors.screen, colors.edge]
  return <Circle testID='dial' r={98} fill={fill} stroke={stroke} strokeWidth={2} />
}
