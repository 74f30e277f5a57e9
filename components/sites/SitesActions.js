import { useNavigation } from '@react-navigation/native'
import { useText } from '../../hooks/useText'
import IconControl from '../IconControl'

export default function SitesActions({ siteCount, onStartSelection }) {
  const navigation = useNavigation()
  const { t } = useText()
  return (
    <>
      {siteCount > 0 && (
        <IconControl
          icon='download-outline'
          label={t('import.title')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
      {siteCount > 1 && (
        <IconControl
          icon='checkmark-circle-outline'
          label={t('sites.select')}
          onPress={onStartSelection}
        />
      )}
      <IconControl
        icon='settings-outline'
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  )
}
