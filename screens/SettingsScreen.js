import AppText from '../components/AppText'
import Caption from '../components/Caption'
import Surface from '../components/Surface'
import Choice from '../components/Choice'
import Deferred from '../components/Deferred'
import DeferredLanguage from '../components/DeferredLanguage'
import Screen from '../components/Screen'
import AlignmentSettings from '../components/settings/AlignmentSettings'
import DataActions from '../components/settings/DataActions'
import LevelSetting from '../components/settings/LevelSetting'
import NewSiteSettings from '../components/settings/NewSiteSettings'
import { useApp } from '../hooks/useApp'
import { useAttempt } from '../hooks/useAttempt'
import { useSetting } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { TEXTS } from '../localization/i18n'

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
      <DeferredLanguage>
        <AlignmentSettings />
        <NewSiteSettings />
        <Deferred>
          <DataActions />
        </Deferred>
      </DeferredLanguage>
      <Deferred>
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
