import AppText from '../components/AppText'
import Caption from '../components/Caption'
import Surface from '../components/Surface'
import Choice from '../components/Choice'
import Deferred from '../components/Deferred'
import Screen from '../components/Screen'
import DataActions from '../components/settings/DataActions'
import LevelSetting from '../components/settings/LevelSetting'
import NumberSetting from '../components/settings/NumberSetting'
import ToleranceSetting from '../components/settings/ToleranceSetting'
import { useApp } from '../hooks/useApp'
import { useAttempt } from '../hooks/useAttempt'
import { useSetting } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { TEXTS } from '../localization/i18n'
import { AZIMUTH_TOLERANCE, TILT_TOLERANCE } from '../store/format'
import { SITE_FIELDS } from '../utils/siteFields'

export default function SettingsScreen() {
  const { settings, services } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  const language = useSetting('language')
  const languages = Object.entries(TEXTS).map(([value, { languageName }]) => ({
    value,
    text: languageName,
  }))

  return (
    <Screen title={t('settings.title')}>
      <Surface title={t('settings.alignment')}>
        <ToleranceSetting
          name='tiltToleranceDeg'
          label={t('settings.tiltTolerance')}
          limits={TILT_TOLERANCE}
        />
        <ToleranceSetting
          name='azimuthToleranceDeg'
          label={t('settings.azimuthTolerance')}
          limits={AZIMUTH_TOLERANCE}
        />
      </Surface>
      <Surface title={t('settings.newSites')}>
        <NumberSetting
          name='defaultPeakPowerKw'
          label={t('settings.peakPower')}
          parse={SITE_FIELDS.peakPowerKw}
        />
        <NumberSetting
          name='defaultLossPct'
          label={t('settings.losses')}
          parse={SITE_FIELDS.systemLossPct}
        />
      </Surface>
      <Deferred>
        <DataActions />
        <Surface title={t('about.title')}>
          <AppText tone='muted'>{t('about.source')}</AppText>
          <AppText tone='muted'>{t('about.privacy')}</AppText>
          <Caption>{t('about.credit')}</Caption>
        </Surface>
        <LevelSetting />
        <Surface title={t('settings.language')}>
          <Choice
            label={t('settings.language')}
            options={[{ value: null, text: t('settings.followPhone') }, ...languages]}
            value={language}
            onChange={(value) => attempt(settings.set('language', value))}
          />
        </Surface>
        <Caption className='text-center'>Noonmark {services.system.appVersion}</Caption>
      </Deferred>
    </Screen>
  )
}
