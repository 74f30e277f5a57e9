import { memo } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Circle, Path } from 'react-native-svg'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useGlide } from '../../hooks/useGlide'
import { headingDelta } from '../../solar/angles'
import { range } from '../../utils/math'
import colors from '../colors.json'
import CompassLetters from './CompassLetters'
import { DIAL_BOX, OVERLAY } from './dial'
import DialFace from './DialFace'
import Drawing from './Drawing'
import { polar, spokesPath } from './geometry'
import Tick from './Tick'

const SCALE = spokesPath(
  range(36).map((index) => index * 10),
  88,
  95
)
const RIGHT_ARROW = 'M-26,0H26M6,-20L26,0L6,20'

/** Never wrapped, so the card takes the short way across north. */
const cardTurn = ({ measuredDeg }, lastDeg) => lastDeg + headingDelta(measuredDeg, lastDeg)

/** The card turns under a fixed pointer. The target is the sun on its rim, and an arrow shows the way. */
function CompassDial({ reading, aligned, size }) {
  const [targetDeg, side] = useStore(
    reading,
    useShallow(({ measurement: now }) => [
      now?.targetDeg,
      now && !now.within ? -Math.sign(now.deltaDeg) : 0,
    ])
  )

  const turn = useGlide(reading, cardTurn)
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${-turn.get()}deg` }] }))
  const ink = aligned ? colors.screen : colors.ink

  return (
    <View>
      <Drawing width={size} viewBox={DIAL_BOX}>
        <DialFace aligned={aligned} />
        {aligned && <Tick />}
        {side !== 0 && (
          <Path
            testID={side > 0 ? 'arrow-right' : 'arrow-left'}
            d={RIGHT_ARROW}
            transform={`scale(${side} 1)`}
            stroke={colors.sun}
            strokeWidth={10}
          />
        )}
      </Drawing>
      <Animated.View testID='compass-card' style={[OVERLAY, turning]}>
        <Drawing width={size} viewBox={DIAL_BOX}>
          <Path d={SCALE} stroke={aligned ? colors.goDeep : colors.edge} strokeWidth={2} />
          <CompassLetters radial radius={58} size={18} fill={ink} />
          {targetDeg !== undefined && (
            <Circle
              transform={`translate(${polar(targetDeg, 84)})`}
              r={12}
              fill={colors.sun}
              stroke={colors.screen}
              strokeWidth={2}
            />
          )}
        </Drawing>
      </Animated.View>
      <Drawing overlay width={size} viewBox={DIAL_BOX}>
        <Path d='M0,-97V-73' stroke={ink} strokeWidth={5} />
      </Drawing>
    </View>
  )
}

export default memo(CompassDial)
