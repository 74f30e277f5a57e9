import Slider from '@react-native-community/slider'
import useLatestCallback from 'use-latest-callback'
import colors from './colors.json'

const STYLE = { flex: 1, height: 48 }

export default function DegreeSlider({ label, min, max, step = 1, value, onChange }) {
  const handleChange = useLatestCallback(onChange)
  return (
    <Slider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={handleChange}
      tapToSeek
      thumbSize={24}
      minimumTrackTintColor={colors.go}
      maximumTrackTintColor={colors.edge}
      thumbTintColor={colors.ink}
      style={STYLE}
    />
  )
}
