import { memo } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Circle, Path, Rect } from 'react-native-svg'
import { useGlide } from '../../hooks/useGlide'
import colors from '../colors.json'
import { DIAL_BOX, OVERLAY } from './dial'
import DialFace from './DialFace'
import Drawing from './Drawing'
import Tick from './Tick'

const BUBBLE_RADIUS = 19
const TRAVEL = 64

/** The bubble moves most near the target, and slows towards the ends of the vial. */
const offsetOf = (tolerances) => (TRAVEL * tolerances) / (Math.abs(tolerances) + 4)

const MARK = BUBBLE_RADIUS + offsetOf(1)

const bubbleOffset = ({ deltaDeg, toleranceDeg }) => -offsetOf(deltaDeg / toleranceDeg)

/** A spirit level, whose bubble lies between the marks while the tilt is within tolerance. */
function BubbleDial({ reading, aligned, size }) {
  const offset = useGlide(reading, bubbleOffset)
  const moving = useAnimatedStyle(() => ({
    transform: [{ translateY: (offset.get() * size) / 200 }],
  }))

  return (
    <View>
      <Drawing width={size} viewBox={DIAL_BOX}>
        <DialFace aligned={aligned} />
        <Rect
          x={-24}
          y={-87}
          width={48}
          height={174}
          rx={24}
          fill={aligned ? colors.goDeep : colors.field}
        />
        <Path
          d={`M-38,${MARK}h76M-38,${-MARK}h76`}
          stroke={aligned ? colors.screen : colors.ink}
          strokeWidth={3}
        />
        {aligned && <Tick transform='translate(62 0) scale(0.8)' />}
      </Drawing>
      <Animated.View style={[OVERLAY, moving]}>
        <Drawing width={size} viewBox={DIAL_BOX}>
          <Circle r={BUBBLE_RADIUS} fill={aligned ? colors.ink : colors.sun} />
        </Drawing>
      </Animated.View>
    </View>
  )
}

export default memo(BubbleDial)
