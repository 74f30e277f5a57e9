import { Path } from 'react-native-svg'
import colors from '../colors.json'

export default function Tick({ fill = colors.screen, transform }) {
  return (
    <Path
      testID='tick'
      d='M-24,2L-8,18L25,-17'
      stroke={fill}
      strokeWidth={11}
      transform={transform}
    />
  )
}
