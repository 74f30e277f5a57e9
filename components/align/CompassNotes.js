import { useStore } from 'zustand'
import { useMemoizedSelector } from '../../hooks/useMemoizedSelector'
import { useText } from '../../hooks/useText'
import { adviceFor } from '../../localization/instruction'
import AppText from '../AppText'
import Caption from '../Caption'

/** Beneath the bearing: the tilt when the phone lies on the panel, and which north the figures use. */
export default function CompassNotes({ reading, target }) {
  const text = useText()
  const { t, format } = text
  const headingRef = useStore(reading, ({ measurement }) => measurement?.headingRef)
  const tiltWithin = useStore(reading, ({ tilt }) => tilt?.within)
  const selectTiltLine = useMemoizedSelector(
    ({ tilt }) =>
      tilt && `${t('kind.tilt')} ${format.degrees(tilt.measuredDeg, 1)} · ${adviceFor(tilt, text)}`
  )
  const tiltLine = useStore(reading, selectTiltLine)
  return (
    <>
      {headingRef === 'magnetic' && (
        <Caption tone='caution' className='text-center'>
          {t('align.magnetic')} ·{' '}
          {t('align.trueTarget', { bearing: format.bearing(target.azimuthDeg) })}
        </Caption>
      )}
      {tiltLine && (
        <AppText size='title' tone={tiltWithin ? 'go' : 'ink'} className='text-center'>
          {tiltLine}
        </AppText>
      )}
    </>
  )
}
