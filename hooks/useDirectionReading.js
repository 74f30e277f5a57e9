import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { readOnPanel, readPoint, readShadow } from '../instruments/readings'
import { useAlignmentSetup } from './useAlignmentSetup'
import { useApp } from './useApp'
import { useReading } from './useReading'
import { useSensors } from './useSensors'
import { useCalibration } from './useStored'
import { useSun } from './useSun'

export const DIRECTION_METHODS = { point: readPoint, panel: readOnPanel, shadow: readShadow }

/** The direction reading by one of DIRECTION_METHODS, with what its screen needs beside it. */
export function useDirectionReading(record, method) {
  const { activity } = useApp()
  const calibrated = useCalibration() !== null
  const base = useAlignmentSetup(record)
  const compass = method !== 'shadow'
  const sun = useSun(record.site, !compass)
  const [seenDeg, setSeenDeg] = useState(null)

  // A shadow seen on one row says nothing of the next.
  useEffect(() => activity.subscribe(() => setSeenDeg(null)), [activity])

  const setup = useMemo(
    () => ({ ...base, sun, seenDeg, calibrated }),
    [base, sun, seenDeg, calibrated]
  )
  const sensors = useSensors({ compass, requestLocation: true, siteId: record.site.id })
  const reading = useReading(sensors, DIRECTION_METHODS[method], setup)
  const problem = useStore(
    sensors,
    ({ tiltProblem, noCompass }) => tiltProblem ?? (noCompass ? 'noCompass' : null)
  )

  return { ...setup, reading, setSeenDeg, problem: compass ? problem : null }
}
