import { Keyboard } from 'react-native'
import Button from '../components/Button'
import Deferred from '../components/Deferred'
import DiscardGuard from '../components/DiscardGuard'
import Screen from '../components/Screen'
import CoordinateField from '../components/sites/CoordinateField'
import FormControl from '../components/sites/FormControl'
import LocateButton from '../components/sites/LocateButton'
import MountingChoice from '../components/sites/MountingChoice'
import { useApp } from '../hooks/useApp'
import { useAttempt } from '../hooks/useAttempt'
import { useBusy } from '../hooks/useBusy'
import { useIsPreloaded } from '../hooks/useIsPreloaded'
import { useSiteForm } from '../hooks/useSiteForm'
import { useText } from '../hooks/useText'
import { isFresh } from '../solar/result'
import { siteDefaults } from '../store/siteRecord'

export default function SiteFormScreen({ navigation, route }) {
  const { sites, settings, results } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  const editedId = route.params?.siteId
  const isPreloaded = useIsPreloaded()
  const shouldFocusName = !editedId && !isPreloaded
  const form = useSiteForm(sites.get(editedId)?.site ?? siteDefaults(settings.getState()))

  async function saveSite(fields) {
    if (editedId) await sites.edit(editedId, fields)
    const [siteId] = editedId ? [editedId] : await sites.add([fields])
    if (!isFresh(sites.get(siteId).result)) results.calculate(siteId)
    Keyboard.dismiss()
    // Back to the result that the form was opened from, or to a new one in the form's place.
    navigation.popTo('SiteResult', { siteId })
  }

  const [save, saving] = useBusy(() => {
    const fields = form.validateFields()
    return fields && attempt(saveSite(fields))
  })

  return (
    <Screen
      title={t(editedId ? 'form.editTitle' : 'sites.add')}
      footer={<Button kind='main' label={t('form.save')} busy={saving} onPress={save} />}
    >
      {/* autoFocus applies only on mount, so the key remounts the field. */}
      <FormControl
        key={shouldFocusName}
        label={t('form.name')}
        autoFocus={shouldFocusName}
        {...form.getFieldProps('name')}
      />
      <LocateButton gps={form.gps} onPress={form.requestPosition} />
      <FormControl
        as={CoordinateField}
        axis='latitude'
        note={t('form.pasteNote')}
        {...form.getFieldProps('latitude')}
      />
      <FormControl as={CoordinateField} axis='longitude' {...form.getFieldProps('longitude')} />
      <Deferred>
        <FormControl
          label={t('form.peakPower')}
          inputMode='decimal'
          {...form.getFieldProps('peakPowerKw')}
        />
        <FormControl
          label={t('form.losses')}
          inputMode='decimal'
          {...form.getFieldProps('systemLossPct')}
        />
        <FormControl as={MountingChoice} {...form.getFieldProps('mounting')} />
      </Deferred>
      <DiscardGuard active={form.isChanged} />
    </Screen>
  )
}
