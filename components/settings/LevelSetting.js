import { useState } from 'react'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useCalibration } from '../../hooks/useStored'
import { useText } from '../../hooks/useText'
import CalibrateButton from '../align/CalibrateButton'
import AppText from '../AppText'
import Button from '../Button'
import Surface from '../Surface'
import ConfirmDialog from '../ConfirmDialog'
import Wrap from '../Wrap'

export default function LevelSetting() {
  const { level } = useApp()
  const { t, format } = useText()
  const attempt = useAttempt()
  const calibration = useCalibration()
  const [asking, setAsking] = useState(false)
  return (
    <Surface title={t('level.title')}>
      <AppText tone='muted'>
        {calibration
          ? t('level.doneOn', { date: format.date(calibration.createdAt) })
          : t('level.notDone')}
      </AppText>
      <Wrap>
        <CalibrateButton />
        {calibration && <Button label={t('level.reset')} onPress={() => setAsking(true)} />}
      </Wrap>
      {asking && (
        <ConfirmDialog
          title={t('level.resetTitle')}
          text={t('level.why')}
          confirmLabel={t('level.reset')}
          onConfirm={() => attempt(level.reset())}
          onClose={() => setAsking(false)}
        />
      )}
    </Surface>
  )
}
