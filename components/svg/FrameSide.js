import { G, Path } from 'react-native-svg'
import colors from '../colors.json'
import Drawing from './Drawing'
import { panelSide } from './geometry'
import Lettering from './Lettering'

const [WIDTH, TALLEST] = [296, 70]

/** Two rows from the side, to scale, with the lowest winter sun just clearing the first. */
export default function FrameSide({ label, tiltDeg, frame, heightText, spacingText }) {
  const { height, depth, spacing } = frame
  const scale = Math.min((WIDTH - 76) / ((spacing ?? 0) + depth), TALLEST / height)
  const { panel, leg, top } = panelSide(tiltDeg, Math.hypot(height, depth) * scale)
  const second = (spacing ?? 0) * scale
  return (
    <Drawing
      label={label}
      width='100%'
      height={TALLEST + 50}
      viewBox={`-6 ${-TALLEST - 8} ${WIDTH} ${TALLEST + 50}`}
    >
      <Path d={`M-6,0h${WIDTH}`} stroke={colors.edge} strokeWidth={2} />
      {spacing !== null && (
        <>
          <Path
            d={`M${top}L${second},0`}
            stroke={colors.sun}
            strokeWidth={1.5}
            strokeDasharray='4 4'
          />
          <Path d={`M0,8v10m0,-5H${second}m0,-5v10`} stroke={colors.muted} />
          <Lettering at={[Math.max(second / 2, 26), 29]} size={13} fill={colors.ink}>
            {spacingText}
          </Lettering>
        </>
      )}
      {[0, second].map((x, row) => (
        <G key={row} transform={`translate(${x} 0)`}>
          <Path d={leg} stroke={colors.muted} strokeWidth={2} />
          <Path d={panel} stroke={colors.go} strokeWidth={4} />
        </G>
      ))}
      <Lettering
        at={[second + top[0] + 8, Math.min(top[1] / 2, -10)]}
        size={13}
        fill={colors.ink}
        anchor='start'
      >
        {heightText}
      </Lettering>
    </Drawing>
  )
}
