import { Path, Rect } from 'react-native-svg'
import colors from '../colors.json'
import Drawing from './Drawing'
import PhoneShape from './PhoneShape'

const HALF_TURN =
  'M18,-24A30,30 0 0 1 18,24m8,1l-8,-1l2,-8M-18,24A30,30 0 0 1 -18,-24m-8,-1l8,1l-2,8'

/** The phone on a table, from above: as it lies for step 1, or after the half turn of step 2. */
export default function CalibrationPicture({ step, size }) {
  return (
    <Drawing width={size} viewBox='-40 -40 80 80'>
      <Rect x={-40} y={-40} width={80} height={80} rx={6} fill={colors.field} />
      <PhoneShape transform={`scale(1.5) rotate(${step === 1 ? 0 : 180})`} />
      {step === 2 && <Path d={HALF_TURN} stroke={colors.sun} strokeWidth={2.5} />}
    </Drawing>
  )
}
