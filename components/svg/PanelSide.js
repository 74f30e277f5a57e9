import { Circle, Path } from 'react-native-svg'
import colors from '../colors.json'
import Deferred from '../Deferred'
import Drawing from './Drawing'
import { panelSide } from './geometry'

export default function PanelSide({ tiltDeg }) {
  const { panel, leg, angle, sun } = panelSide(tiltDeg, 60)
  const left = Math.min(-16, sun.cx - 10)
  return (
    <Drawing width={92} viewBox={`${left} -74 92 92`}>
      <Deferred>
        <Path d={angle} fill={colors.field} />
        <Path d={`${leg}M${left + 4},0h84`} stroke={colors.edge} strokeWidth={2} />
        <Path d={panel} stroke={colors.go} strokeWidth={5} />
        <Circle {...sun} r={8} fill={colors.sun} />
      </Deferred>
    </Drawing>
  )
}
