/** What to do about one measurement: "Raise 3.2°", "Turn left 15°" or "Aligned". */
export function adviceFor({ kind, deltaDeg, within }, { t, format }) {
  if (within) return t('align.aligned')
  const tilt = kind === 'tilt'
  const [under, over] = tilt ? ['raise', 'lower'] : ['turnRight', 'turnLeft']
  const angle = format.degrees(Math.abs(deltaDeg), tilt ? 1 : 0)
  return t(`align.${deltaDeg < 0 ? under : over}`, { angle })
}

export const instructionFor = ({ obstacle, measurement }, text) =>
  obstacle ? text.t(`obstacle.${obstacle}`) : adviceFor(measurement, text)

/** A measurement's three figures, each as it is displayed. */
export function figuresFor({ kind, measuredDeg, targetDeg, deltaDeg }, format) {
  const tilt = kind === 'tilt'
  return {
    measured: tilt ? format.degrees(measuredDeg, 1) : format.bearing(measuredDeg),
    target: tilt ? format.degrees(targetDeg) : format.bearing(targetDeg),
    difference: format.difference(deltaDeg, tilt ? 1 : 0),
  }
}

/** How a log was measured, and whatever was against it. */
export const notesFor = (log, t) =>
  [
    t(`method.${log.method}`),
    log.headingRef === 'magnetic' && t('align.magnetic'),
    log.kind === 'tilt' && !log.calibrated && t('history.uncalibrated'),
    log.disturbed && t('history.disturbed'),
  ]
    .filter(Boolean)
    .join(' · ')
