import { scaleBand, scaleLinear } from 'd3-scale'
import { memo } from 'react'
import { Path } from 'react-native-svg'
import { useApp } from '../../hooks/useApp'
import { range } from '../../utils/math'
import colors from '../colors.json'
import Drawing from './Drawing'
import Lettering from './Lettering'

const [WIDTH, HEIGHT, TOP, FLOOR] = [296, 140, 22, 120]
const slot = scaleBand(range(12), [0, WIDTH]).padding(0.25)
const half = slot.bandwidth() / 2

const Axes = memo(function Axes({ topKwh }) {
  const { format } = useApp()
  return (
    <>
      <Path d={`M0,${TOP}H${WIDTH}M0,${FLOOR}H${WIDTH}`} stroke={colors.field} />
      <Lettering at={[0, TOP - 11]} size={12} anchor='start'>
        {format.kwh(topKwh)}
      </Lettering>
      {range(12).map((month) => (
        <Lettering key={month} at={[slot(month) + half, FLOOR + 12]} size={12}>
          {format.month(month)[0].toUpperCase()}
        </Lettering>
      ))}
    </>
  )
})

export default function MonthBars({ label, bestKwh, roofKwh }) {
  const y = scaleLinear([0, Math.max(1, ...bestKwh, ...roofKwh)], [FLOOR, TOP]).nice()
  const bars = (months, shift) =>
    months
      .map((kwh, month) => `M${slot(month) + shift},${FLOOR}V${y(kwh)}h${half}V${FLOOR}Z`)
      .join('')
  return (
    <Drawing label={label} width='100%' height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Axes topKwh={y.domain()[1]} />
      <Path d={bars(roofKwh, 0)} fill={colors.go} />
      <Path d={bars(bestKwh, half)} fill={colors.edge} />
    </Drawing>
  )
}
