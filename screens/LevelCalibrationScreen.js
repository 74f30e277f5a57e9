import { useEffect } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import SensorProblem from '../components/align/SensorProblem'
import AppText from '../components/AppText'
import Bar from '../components/Bar'
import Button from '../components/Button'
import Caption from '../components/Caption'
import Surface from '../components/Surface'
import EmptyState from '../components/EmptyState'
import Icon from '../components/Icon'
import Notice from '../components/Notice'
import Screen from '../components/Screen'
import CalibrationPicture from '../components/svg/CalibrationPicture'
import { useApp } from '../hooks/useApp'
import { useCalibrationRun } from '../hooks/useCalibrationRun'
import { useSensors } from '../hooks/useSensors'
import { useText } from '../hooks/useText'
import { tiltOf } from '../instruments/orientation'

export default function LevelCalibrationScreen({ navigation }) {
  const { system } = useApp().services
  const { t, format } = useText()
  const sensors = useSensors({ compass: true })
  const problem = useStore(sensors, ({ tiltProblem }) => tiltProblem)
  const { state, start, confirmTurn } = useCalibrationRun(sensors)
  const { step, progress, turnDeg, needsTap, normal, refusal } = state
  const title = t('level.title')

  useEffect(() => {
    if (step) system.announce(t(`level.step${step}`))
  }, [system, t, step])

  if (problem) {
    return (
      <Screen title={title}>
        <SensorProblem problem={problem} />
      </Screen>
    )
  }

  if (normal) {
    return (
      <Screen
        title={title}
        footer={<Button kind='main' label={t('done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          picture={<Icon name='checkmark-circle' tone='go' size={96} />}
          title={t('level.done')}
          text={t('level.offset', { angle: format.degrees(tiltOf(normal), 1) })}
        />
      </Screen>
    )
  }

  if (step) {
    const turning = progress === 0 && turnDeg != null
    const status = turning
      ? t('level.turned', { angle: format.degrees(Math.round(turnDeg)) })
      : t(progress > 0 ? 'level.capturing' : 'level.waiting')
    return (
      <Screen
        title={title}
        subtitle={t('level.stepOf', { step })}
        footer={
          needsTap && <Button kind='main' label={t('level.confirmTurn')} onPress={confirmTurn} />
        }
      >
        <EmptyState
          picture={<CalibrationPicture step={step} size={200} />}
          title={t(`level.step${step}`)}
        >
          <View className='gap-2'>
            <Bar label={title} share={progress} />
            <Caption className='text-center'>{needsTap ? t('level.noCompass') : status}</Caption>
          </View>
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen
      title={title}
      footer={<Button kind='main' label={t(refusal ? 'retry' : 'level.start')} onPress={start} />}
    >
      {refusal && (
        <Notice kind='error' text={t(`level.refusal.${refusal}`)} hint={t('level.unchanged')} />
      )}
      <AppText tone='muted'>{t('level.why')}</AppText>
      {[1, 2].map((number) => (
        <Surface key={number} className='flex-row items-center'>
          <CalibrationPicture step={number} size={96} />
          <View className='flex-1'>
            <Caption>{t('level.stepOf', { step: number })}</Caption>
            <AppText>{t(`level.step${number}`)}</AppText>
          </View>
        </Surface>
      ))}
    </Screen>
  )
}
