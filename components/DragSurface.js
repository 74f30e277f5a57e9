import { useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { bearingOf } from '../solar/angles'

/** A square drawing that reports the finger's bearing from its centre, and its distance in dp. */
export default function DragSurface({ label, size, onDrag, children }) {
  const gesture = useMemo(() => {
    function report({ x, y }) {
      const [right, up] = [x - size / 2, size / 2 - y]
      onDrag(bearingOf(right, up), Math.hypot(right, up))
    }
    return Gesture.Pan().minDistance(0).runOnJS(true).onBegin(report).onUpdate(report)
  }, [size, onDrag])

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
