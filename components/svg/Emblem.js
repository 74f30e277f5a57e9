import { Circle, Path } from 'react-native-svg'
import colors from '../colors.json'
import Drawing from './Drawing'
import emblem from '../../assets/emblem.json'

/** The sun at the top of its arc, over the noon line and a tilted panel. */
export default function Emblem({ size }) {
  return (
    <Drawing width={size} viewBox='0 0 100 100'>
      {emblem.strokes.map(({ d, color, width }) => (
        <Path key={d} d={d} stroke={colors[color]} strokeWidth={width} />
      ))}
      <Circle {...emblem.sun} fill={colors.sun} />
    </Drawing>
  )
}
