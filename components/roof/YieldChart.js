import { scaleLinear } from 'd3-scale'
import { useCallback, useMemo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { useText } from '../../hooks/useText'
import { wholeBearing } from '../../solar/angles'
import { clamp } from '../../utils/math'
import Deferred from '../Deferred'
import DragSurface from '../DragSurface'
import Icon from '../Icon'
import { polar } from '../svg/geometry'
import YieldContours, { colorOfPercent, RING_PERCENTS } from '../svg/YieldContours'
import Legend from './Legend'

const LETTER_MARGIN = 18
const MARKER_CLASSES = 'h-4 w-4 rounded-full border-2 border-screen bg-go'

function ChartLegend() {
  const { t, format } = useText()
  const markers = [
    { text: t('roof.title'), mark: <View className={MARKER_CLASSES} /> },
    { text: t('roof.best'), mark: <Icon name='add-circle' tone='sun' size={16} /> },
  ]
  const rings = RING_PERCENTS.map((percent) => ({
    text: format.percent(percent),
    color: colorOfPercent(percent),
  }))
  return (
    <View className='flex-row flex-wrap justify-center gap-x-2'>
      <Legend items={markers} />
      <Legend items={rings} />
    </View>
  )
}

function RoofMarker({ roof, dragStore, radiusScale }) {
  const { tiltDeg, azimuthDeg } = useStore(dragStore, (state) => state.plane) ?? roof
  const [translateX, translateY] = polar(azimuthDeg, radiusScale(tiltDeg))
  return (
    <View
      className={`pointer-events-none absolute left-1/2 top-1/2 -m-2 ${MARKER_CLASSES}`}
      style={{ transform: [{ translateX }, { translateY }] }}
    />
  )
}

/**
 * During a drag the plane is published only to `dragStore`, so that a move re-renders its
 * subscribers and not the screen. `onChange` gets the final plane.
 */
export default function YieldChart({ siteYield, roof, dragStore, onChange }) {
  const { t, format } = useText()
  // Narrower than the screen, which leaves a margin for scrolling.
  const size = clamp(useWindowDimensions().width - 144, 200, 380)
  const radiusScale = useMemo(
    () => scaleLinear([0, 90], [0, size / 2 - LETTER_MARGIN]).clamp(true),
    [size]
  )

  const handleDrag = useCallback(
    (bearingDeg, radius) => {
      const tiltDeg = Math.round(radiusScale.invert(radius))
      dragStore.setState({ plane: { tiltDeg, azimuthDeg: wholeBearing(bearingDeg) } })
    },
    [dragStore, radiusScale]
  )

  const handleDragEnd = useCallback(() => {
    const { plane } = dragStore.getState()
    if (plane) onChange(plane)
    dragStore.setState({ plane: null })
  }, [dragStore, onChange])

  return (
    <View className='items-center gap-1 rounded-lg bg-card py-2'>
      <DragSurface
        label={t('roof.chart', { best: format.plane(siteYield.best), roof: format.plane(roof) })}
        size={size}
        onDrag={handleDrag}
        onDragEnd={handleDragEnd}
      >
        <Deferred>
          <YieldContours siteYield={siteYield} size={size} radiusOf={radiusScale} />
        </Deferred>
        <RoofMarker roof={roof} dragStore={dragStore} radiusScale={radiusScale} />
      </DragSurface>
      <ChartLegend />
    </View>
  )
}
