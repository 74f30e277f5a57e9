import { scaleLinear } from 'd3-scale'
import { memo, useCallback, useMemo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useText } from '../../hooks/useText'
import { wholeBearing } from '../../solar/angles'
import { clamp } from '../../utils/math'
import DragSurface from '../DragSurface'
import Icon from '../Icon'
import { polar } from '../svg/geometry'
import YieldContours, { colorOfPercent, RING_PERCENTS } from '../svg/YieldContours'
import Legend from './Legend'

const LETTER_MARGIN = 18
const ROOF_MARK = 'h-4 w-4 rounded-full border-2 border-screen bg-go'

const ChartLegend = memo(function ChartLegend() {
  const { t, format } = useText()
  const items = [
    { text: t('roof.title'), mark: <View className={ROOF_MARK} /> },
    { text: t('roof.best'), mark: <Icon name='add-circle' tone='sun' size={16} /> },
    ...RING_PERCENTS.map((percent) => ({
      text: format.percent(percent),
      color: colorOfPercent(percent),
    })),
  ]
  return <Legend items={items} />
})

export default function YieldChart({ siteYield, roof, onChange }) {
  const { t, format } = useText()
  // Narrower than the screen, so that a thumb can still scroll beside it.
  const size = clamp(useWindowDimensions().width - 128, 200, 380)
  const radiusOf = useMemo(
    () => scaleLinear([0, 90], [0, size / 2 - LETTER_MARGIN]).clamp(true),
    [size]
  )
  const drag = useCallback(
    (bearingDeg, radius) =>
      onChange({
        tiltDeg: Math.round(radiusOf.invert(radius)),
        azimuthDeg: wholeBearing(bearingDeg),
      }),
    [onChange, radiusOf]
  )
  const [translateX, translateY] = polar(roof.azimuthDeg, radiusOf(roof.tiltDeg))

  return (
    <View className='items-center gap-1 rounded-lg bg-card py-2'>
      <DragSurface
        label={t('roof.chart', { best: format.plane(siteYield.best), roof: format.plane(roof) })}
        size={size}
        onDrag={drag}
      >
        <YieldContours siteYield={siteYield} size={size} radiusOf={radiusOf} />
        <View
          className={`pointer-events-none absolute left-1/2 top-1/2 -m-2 ${ROOF_MARK}`}
          style={{ transform: [{ translateX }, { translateY }] }}
        />
      </DragSurface>
      <ChartLegend />
    </View>
  )
}
