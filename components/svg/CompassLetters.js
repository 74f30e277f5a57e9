import { memo } from 'react'
import { G } from 'react-native-svg'
import { useApp } from '../../hooks/useApp'
import { polar } from './geometry'
import Lettering from './Lettering'

/** `radial` rotates each letter by its bearing, so that on a rotating dial the top one is upright. */
function CompassLetters({ radius, radial = false, ...props }) {
  const { format } = useApp()
  return [0, 90, 180, 270].map((bearingDeg) => (
    <G
      key={bearingDeg}
      transform={`translate(${polar(bearingDeg, radius)}) rotate(${radial ? bearingDeg : 0})`}
    >
      <Lettering at={[0, 0]} {...props}>
        {format.point(bearingDeg)}
      </Lettering>
    </G>
  ))
}

export default memo(CompassLetters)
