import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useSiteYield } from '../../hooks/useSiteYield'
import { useText } from '../../hooks/useText'
import Caption from '../Caption'

export default function YieldHere({ record, reading }) {
  const { t, format } = useText()
  const siteYield = useSiteYield(record)
  const tiltDeg = useStore(reading, ({ plane }) => plane?.tiltDeg)
  const azimuthDeg = useStore(reading, ({ plane }) => plane && Math.round(plane.azimuthDeg))
  const estimate = useMemo(
    () => azimuthDeg !== null && siteYield?.estimate({ tiltDeg, azimuthDeg }),
    [siteYield, tiltDeg, azimuthDeg]
  )
  if (!siteYield) return null
  return (
    <Caption className='min-h-5 text-center'>
      {estimate && t('align.yieldHere', { percent: format.percent(estimate.percentOfBest, 1) })}
    </Caption>
  )
}
