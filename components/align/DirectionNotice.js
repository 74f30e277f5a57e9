import { useStore } from 'zustand'
import { useText } from '../../hooks/useText'
import { MIN_FACING_TILT_DEG } from '../../instruments/readings'
import Notice from '../Notice'
import CompassCaution from './CompassCaution'

/** Suggests another method when the current one is unsuitable. */
export default function DirectionNotice({ reading, earth, renderMethodButton }) {
  const { t, format } = useText()
  const isTooFlat = useStore(reading, ({ obstacle }) => obstacle === 'tooFlat')
  return isTooFlat ? (
    <Notice
      text={t('caution.tooFlat', { tilt: format.degrees(MIN_FACING_TILT_DEG) })}
      action={renderMethodButton('point')}
    />
  ) : (
    <CompassCaution reading={reading} earth={earth} action={renderMethodButton('shadow')} />
  )
}
