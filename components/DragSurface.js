import { useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { bearingOf } from '../solar/angles'

/** A square drawing that reports the finger's bearing from its centre, and its distance in dp. */
export default function DragSurface({ label, size, onDrag, onDragEnd, children }) {
  const gesture = useMemo(() => {
    function reportPosition({ x, y }) {
      const [right, up] = [x - size / 2, size / 2 - y]
      onDrag(bearingOf(right, up), Math.hypot(right, up))
    }
    return Gesture.Pan()
      .minDistance(0)
      .runOnJS(true)
      .onBegin(reportPosition)
      .onUpdate(reportPosition)
      .onFinalize(() => onDragEnd?.())
  }, [size, onDrag, onDragEnd])

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='img'
        aria-label={label}
        collapsable={false}
        style={{ width: size, height: size }}
      >
        {children}
      </View>
    </GestureDetector>
  )
}
