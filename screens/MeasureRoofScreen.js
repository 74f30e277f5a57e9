import { useMemo, useRef } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import CalibrateButton from '../components/align/CalibrateButton'
import CompassCaution from '../components/align/CompassCaution'
import HoldHint from '../components/align/HoldHint'
import SensorProblem from '../components/align/SensorProblem'
import Button from '../components/Button'
import Surface from '../components/Surface'
import Notice from '../components/Notice'
import Answer from '../components/result/Answer'
import Screen from '../components/Screen'
import CompassRose from '../components/svg/CompassRose'
import PanelSide from '../components/svg/PanelSide'
import withRecord from '../components/withRecord'
import { useApp } from '../hooks/useApp'
import { useAttempt } from '../hooks/useAttempt'
import { useBusy } from '../hooks/useBusy'
import { useEarthField, useReading } from '../hooks/useReading'
import { useSensors } from '../hooks/useSensors'
import { useCalibration } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { readSurface } from '../instruments/readings'
import { roofOf } from '../solar/target'

function MeasureRoofScreen({ navigation, record }) {
  const { sites } = useApp()
  const { t, format } = useText()
  const attempt = useAttempt()
  const calibrated = useCalibration() !== null
  const earth = useEarthField(record.site)
  const sensors = useSensors({ compass: true })
  const reading = useReading(
    sensors,
    readSurface,
    useMemo(() => ({ earth, calibrated }), [earth, calibrated])
  )
  const problem = useStore(sensors, ({ tiltProblem }) => tiltProblem)
  const obstacle = useStore(reading, (state) => state.obstacle)
  const plane = useStore(
    reading,
    useShallow((state) => state.plane)
  )
  const hasDirection = plane?.azimuthDeg !== undefined

  // A finger rocks the phone, so the plane that counts is the one shown as it came down.
  const shown = useRef(null)
  const [save] = useBusy(async () => {
    const roof = { ...roofOf(record), ...(shown.current ?? plane) }
    if (await attempt(sites.setRoof(record.site.id, roof))) navigation.goBack()
  })

  return (
    <Screen
      title={t('measure.title')}
      subtitle={record.site.name}
      footer={
        <Button
          kind='main'
          label={t(hasDirection ? 'measure.use' : 'measure.useTilt')}
          disabled={!plane}
          onPressIn={() => (shown.current = plane)}
          onPress={save}
        />
      }
    >
      {problem ? (
        <SensorProblem problem={problem} />
      ) : (
        <HoldHint method='panel' text={t('measure.hold')} />
      )}
      {!problem && obstacle && <Notice text={t(`obstacle.${obstacle}`)} />}
      {plane && (
        <Surface>
          <Answer
            label={t('kind.tilt')}
            value={format.degrees(plane.tiltDeg)}
            picture={<PanelSide tiltDeg={plane.tiltDeg} />}
          />
          {hasDirection && (
            <Answer
              label={t('kind.azimuth')}
              value={format.degrees(plane.azimuthDeg)}
              suffix={format.point(plane.azimuthDeg)}
              picture={<CompassRose azimuthDeg={plane.azimuthDeg} />}
            />
          )}
        </Surface>
      )}
      {plane && !calibrated && (
        <Notice kind='caution' text={t('measure.needsLevel')} action={<CalibrateButton />} />
      )}
      {plane && calibrated && !hasDirection && <Notice text={t('measure.noDirection')} />}
      {calibrated && <CompassCaution reading={reading} earth={earth} />}
    </Screen>
  )
}

export default withRecord(MeasureRoofScreen)
