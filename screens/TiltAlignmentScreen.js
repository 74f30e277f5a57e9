import { useStore } from 'zustand'
import AlignmentFrame from '../components/align/AlignmentFrame'
import CalibrateButton from '../components/align/CalibrateButton'
import HoldHint from '../components/align/HoldHint'
import InstrumentCard from '../components/align/InstrumentCard'
import SensorProblem from '../components/align/SensorProblem'
import Notice from '../components/Notice'
import BubbleDial from '../components/svg/BubbleDial'
import withRecord from '../components/withRecord'
import { useAlignmentSetup } from '../hooks/useAlignmentSetup'
import { useReading } from '../hooks/useReading'
import { useSensors } from '../hooks/useSensors'
import { useCalibration } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { readTilt } from '../instruments/readings'

function TiltAlignmentScreen({ record }) {
  const { t, format } = useText()
  const calibration = useCalibration()
  const setup = useAlignmentSetup(record)
  const sensors = useSensors({ siteId: record.site.id })
  const reading = useReading(sensors, readTilt, setup)
  const problem = useStore(sensors, ({ tiltProblem }) => tiltProblem)
  const targetText = format.degrees(setup.target.tiltDeg)

  return (
    <AlignmentFrame title={t('align.tiltTitle')} record={record} reading={reading}>
      {problem ? (
        <SensorProblem problem={problem} targetText={targetText} />
      ) : (
        <>
          {!calibration && (
            <Notice
              kind='caution'
              text={t('level.prompt')}
              hint={t('level.promptHint')}
              action={<CalibrateButton />}
            />
          )}
          <InstrumentCard
            record={record}
            reading={reading}
            targetText={targetText}
            renderDial={(dial) => <BubbleDial {...dial} />}
          />
          <HoldHint method='level' />
        </>
      )}
    </AlignmentFrame>
  )
}

export default withRecord(TiltAlignmentScreen)
