import { useDeferredValue } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import colors from '../colors.json'
import Deferred from '../Deferred'
import Drawing from './Drawing'
import PhoneShape from './PhoneShape'

// Each panel slopes down to the right. This maps its own square, lower edge at y = 0, to the picture.
const onSlope = (x, y) => `matrix(0.42 -0.5 0.92 0.42 ${x} ${y})`
const onLevel = (x, y) => `matrix(0.42 -0.5 -1 0 ${x} ${y})`

function Panel({ transform, length, children }) {
  const cells = `M0,0V${-length}M-20,${-length / 3}h40M-20,${(-2 * length) / 3}h40`
  return (
    <G transform={transform}>
      <Rect
        x={-20}
        y={-length}
        width={40}
        height={length}
        fill={colors.field}
        stroke={colors.muted}
        strokeWidth={2}
      />
      <Path d={cells} stroke={colors.edge} />
      {children}
    </G>
  )
}

const phoneOnPanel = (spinDeg) => (
  <Panel transform={onSlope(80, 48)} length={70}>
    <PhoneShape transform={`translate(0 -35) rotate(${spinDeg}) scale(1.3)`} />
  </Panel>
)

const phoneAtEdge = (fill) => (
  <>
    <Panel transform={onSlope(42, 48)} length={35} />
    <PhoneShape transform={`${onLevel(60, 48)} scale(1.5 1.1)`} fill={fill} />
  </>
)

const PICTURES = {
  level: phoneOnPanel(0),
  panel: phoneOnPanel(32),
  point: (
    <>
      {phoneAtEdge()}
      <Path d='M58,26H88M82,20l6,6l-6,6' stroke={colors.sun} strokeWidth={2.5} />
    </>
  ),
  shadow: (
    <>
      {phoneAtEdge(colors.ink)}
      <Circle cx={86} cy={10} r={7} fill={colors.sun} />
      <Path d='M64,2V36' stroke={colors.ink} strokeWidth={1.5} />
      <Path d='M61,34h6l-3,8Z' fill={colors.sun} />
      <Path d='M66,46L48,52' stroke={colors.screen} strokeWidth={2} />
    </>
  ),
}

/** How the phone is held for one method of measuring. */
export default function HoldPicture({ method }) {
  const picture = useDeferredValue(PICTURES[method])
  return (
    <Drawing width={90} height={60} viewBox='0 0 96 64'>
      <Deferred>{picture}</Deferred>
    </Drawing>
  )
}
