import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import IconControl from '../IconControl'

export default function SitesActions({ siteCount, onStartSelection }) {
  const { t } = useText()
  const importLink = useScreenLink('Import')
  const settingsLink = useScreenLink('Settings')
  return (
    <>
      {siteCount > 0 && (
        <IconControl icon='download-outline' label={t('import.title')} {...importLink} />
      )}
      {siteCount > 1 && (
        <IconControl
          icon='checkmark-circle-outline'
          label={t('sites.select')}
          onPress={onStartSelection}
        />
      )}
      <IconControl icon='settings-outline' label={t('settings.title')} {...settingsLink} />
    </>
  )
}
