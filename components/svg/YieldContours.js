import { scaleLinear } from 'd3-scale'
import { memo } from 'react'
import { Circle, Path } from 'react-native-svg'
import { yieldContours } from '../../solar/yieldContours'
import colors from '../colors.json'
import CompassLetters from './CompassLetters'
import Drawing from './Drawing'
import { polar, spokesPath } from './geometry'
import Lettering from './Lettering'

export const RING_PERCENTS = [99, 95, 90]
const PERCENTS = [40, 50, 60, 70, 80, ...RING_PERCENTS]

export const colorOfPercent = (percent) =>
  scaleLinear([colors.screen, colors.sun])(scaleLinear([30, 80, 90, 99], [0, 0.3, 0.5, 1])(percent))

const BEST_MARK = 'M-5,0h10M0,-5v10'

/** Yield over all planes: direction around the circle, and tilt outwards from flat at its centre. */
function YieldContours({ siteYield, size, radiusOf }) {
  const pointOf = ({ tiltDeg, azimuthDeg }) => polar(azimuthDeg, radiusOf(tiltDeg))
  const rim = radiusOf(90)
  return (
    <Drawing width={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Circle r={rim} fill={colors.screen} />
      {yieldContours(siteYield, PERCENTS).map(({ percent, rings }) => (
        <Path
          key={percent}
          d={rings.map((ring) => `M${ring.map(pointOf).join('L')}Z`).join('')}
          fill={colorOfPercent(percent)}
        />
      ))}
      <Path d={spokesPath([0, 90], -rim, rim)} stroke={colors.ink} strokeOpacity={0.2} />
      {[30, 60, 90].map((tiltDeg) => (
        <Circle key={tiltDeg} r={radiusOf(tiltDeg)} stroke={colors.ink} strokeOpacity={0.25} />
      ))}
      {[30, 60, 90].map((tiltDeg) => (
        <Lettering
          key={tiltDeg}
          at={polar(siteYield.best.azimuthDeg + 200, radiusOf(tiltDeg) - 9)}
          size={11}
          fill={colors.ink}
        >
          {`${tiltDeg}°`}
        </Lettering>
      ))}
      <CompassLetters radius={rim + 10} size={13} />
      <Path
        d={BEST_MARK}
        transform={`translate(${pointOf(siteYield.best)})`}
        stroke={colors.screen}
        strokeWidth={2.5}
      />
    </Drawing>
  )
}

export default memo(YieldContours)
