import { memo } from 'react'
import { Circle, Path } from 'react-native-svg'
import { useStore } from 'zustand'
import { roundTo } from '../../utils/math'
import colors from '../colors.json'
import { DIAL_BOX } from './dial'
import Drawing from './Drawing'
import { polar, spokesPath, wedgePath } from './geometry'
import Tick from './Tick'

/** Pale, so that a real shadow shows on it. The wedge is where that must fall, and the line is the user's. */
function ShadowDial({ reading, aligned, size, seenDeg, toleranceDeg }) {
  const wantedDeg = useStore(reading, ({ expectedDeg }) => expectedDeg && roundTo(expectedDeg, 1))
  return (
    <Drawing width={size} viewBox={DIAL_BOX}>
      <Circle
        testID='dial'
        r={96}
        fill={aligned ? colors.goPale : colors.ink}
        stroke={aligned ? colors.go : colors.ink}
        strokeWidth={8}
      />
      {wantedDeg !== undefined && (
        <>
          <Path
            d={wedgePath(wantedDeg - toleranceDeg, wantedDeg + toleranceDeg, 99)}
            fill={colors.go}
          />
          <Path
            testID='wanted-shadow'
            d={spokesPath([wantedDeg], -70, 99)}
            stroke={colors.goDeep}
            strokeWidth={0.7}
          />
          <Circle
            transform={`translate(${polar(wantedDeg, -82)})`}
            r={9}
            fill={colors.sun}
            stroke={colors.screen}
          />
          {aligned && (
            <Tick fill={colors.goDeep} transform={`translate(${polar(wantedDeg + 90, 52)})`} />
          )}
        </>
      )}
      {seenDeg !== null && (
        <>
          <Path
            d={spokesPath([seenDeg], 0, 74)}
            stroke={colors.screen}
            strokeWidth={2}
            strokeDasharray='5 5'
          />
          <Circle
            transform={`translate(${polar(seenDeg, 85)})`}
            r={11}
            stroke={colors.screen}
            strokeWidth={3}
          />
        </>
      )}
      <Circle r={4} fill={colors.screen} />
    </Drawing>
  )
}

export default memo(ShadowDial)
