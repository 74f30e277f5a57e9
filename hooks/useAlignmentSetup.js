import { useMemo } from 'react'
import { targetOf } from '../solar/target'
import { useEarthField } from './useReading'
import { useSetting } from './useStored'

/** What a reading is judged against: the target, the tolerances, and the Earth's field at the site. */
export function useAlignmentSetup(record) {
  const tiltToleranceDeg = useSetting('tiltToleranceDeg')
  const azimuthToleranceDeg = useSetting('azimuthToleranceDeg')
  const earth = useEarthField(record.site)
  return useMemo(
    () => ({ target: targetOf(record), tiltToleranceDeg, azimuthToleranceDeg, earth }),
    [record, tiltToleranceDeg, azimuthToleranceDeg, earth]
  )
}
