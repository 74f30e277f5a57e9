import { useApp } from '../../hooks/useApp'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import EmptyState from '../EmptyState'

/** `problem` is 'noTiltSensor', 'motionDenied' or 'noCompass'. */
export default function SensorProblem({ problem, targetText, children }) {
  const { system } = useApp().services
  const { t } = useText()
  return (
    <EmptyState
      icon='phone-portrait-outline'
      title={t(`sensor.${problem}`)}
      text={targetText && t('target.is', { source: targetText })}
    >
      {problem === 'motionDenied' && (
        <Button label={t('sensor.openSettings')} onPress={system.openSettings} />
      )}
      {children}
    </EmptyState>
  )
}
