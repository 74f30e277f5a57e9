import { useState } from 'react'
import AlignmentFrame from '../components/align/AlignmentFrame'
import CalibrateButton from '../components/align/CalibrateButton'
import CompassNotes from '../components/align/CompassNotes'
import DirectionNotice from '../components/align/DirectionNotice'
import HoldHint from '../components/align/HoldHint'
import InstrumentCard from '../components/align/InstrumentCard'
import SensorProblem from '../components/align/SensorProblem'
import ShadowControl from '../components/align/ShadowControl'
import ShadowWait from '../components/align/ShadowWait'
import Button from '../components/Button'
import Choice from '../components/Choice'
import EmptyState from '../components/EmptyState'
import CompassDial from '../components/svg/CompassDial'
import withRecord from '../components/withRecord'
import { DIRECTION_METHODS, useDirectionReading } from '../hooks/useDirectionReading'
import { useText } from '../hooks/useText'

function DirectionAlignmentScreen({ record }) {
  const { t, format } = useText()
  const [method, setMethod] = useState('point')
  const direction = useDirectionReading(record, method)
  const { reading, target, earth, sun, problem, calibrated, seenDeg, setSeenDeg } = direction
  const card = { record, reading, targetText: format.bearing(target.azimuthDeg) }

  function changeMethod(next) {
    setMethod(next)
    setSeenDeg(null)
  }

  const renderMethodButton = (otherMethod) => (
    <Button label={t(`align.use.${otherMethod}`)} onPress={() => changeMethod(otherMethod)} />
  )

  function renderInstrument() {
    if (problem) {
      return (
        <SensorProblem problem={problem} targetText={card.targetText}>
          {renderMethodButton('shadow')}
        </SensorProblem>
      )
    }
    if (method === 'panel' && !calibrated) {
      return (
        <EmptyState
          icon='speedometer-outline'
          title={t('obstacle.uncalibrated')}
          text={t('level.needed')}
        >
          <CalibrateButton />
        </EmptyState>
      )
    }
    if (sun?.wait) return <ShadowWait {...sun} />
    const shadow = { seenDeg, onSeen: setSeenDeg, toleranceDeg: direction.azimuthToleranceDeg }
    return (
      <>
        <InstrumentCard
          {...card}
          minDialSize={sun ? 200 : undefined}
          renderDial={(dial) =>
            sun ? <ShadowControl {...dial} {...shadow} /> : <CompassDial {...dial} />
          }
        >
          {!sun && <CompassNotes reading={reading} target={target} />}
        </InstrumentCard>
        {!sun && (
          <DirectionNotice
            reading={reading}
            earth={earth}
            renderMethodButton={renderMethodButton}
          />
        )}
      </>
    )
  }

  return (
    <AlignmentFrame title={t('align.directionTitle')} record={record} reading={reading}>
      <Choice
        label={t('align.method')}
        options={Object.keys(DIRECTION_METHODS).map((value) => ({
          value,
          text: t(`method.${value}`),
        }))}
        value={method}
        onChange={changeMethod}
      />
      {renderInstrument()}
      {!problem && <HoldHint method={method} />}
    </AlignmentFrame>
  )
}

export default withRecord(DirectionAlignmentScreen)
