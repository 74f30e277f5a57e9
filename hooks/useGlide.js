import { useEffect } from 'react'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'

/** Over two samples, so that 20 readings a second look like one movement. Reduced motion jumps. */
const GLIDE = { duration: 100, easing: Easing.linear }

/** A shared value that glides to `goalOf(measurement, lastGoal)` as the reading changes, with no render. */
export function useGlide(reading, goalOf) {
  const shared = useSharedValue(0)
  useEffect(() => {
    let goal = 0
    function follow({ measurement }) {
      const next = measurement ? goalOf(measurement, goal) : goal
      if (next !== goal) shared.set(withTiming(next, GLIDE))
      goal = next
    }
    follow(reading.getState())
    return reading.subscribe(follow)
  }, [reading, shared, goalOf])
  return shared
}
