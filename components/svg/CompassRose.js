import { Circle, Path } from 'react-native-svg'
import colors from '../colors.json'
import Deferred from '../Deferred'
import CompassLetters from './CompassLetters'
import Drawing from './Drawing'
import { needlePath, spokesPath } from './geometry'

export default function CompassRose({ azimuthDeg }) {
  return (
    <Drawing width={92} viewBox='-46 -46 92 92'>
      <Deferred>
        <Circle r={44} stroke={colors.edge} strokeWidth={2} />
        <Path d={spokesPath([45, 135, 225, 315], 37, 44)} stroke={colors.edge} strokeWidth={2} />
        <CompassLetters radius={34} size={12} />
        <Path d={needlePath(azimuthDeg, 25)} fill={colors.go} />
      </Deferred>
    </Drawing>
  )
}
