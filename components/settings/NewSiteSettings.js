import { useText } from '../../hooks/useText'
import { SITE_FIELDS } from '../../utils/siteFields'
import Surface from '../Surface'
import NumberSetting from './NumberSetting'

export default function NewSiteSettings() {
  const { t } = useText()
  return (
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
  )
}
