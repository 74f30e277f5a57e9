import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useBusy } from '../../hooks/useBusy'
import { useRecords } from '../../hooks/useStored'
import { useText } from '../../hooks/useText'
import { sameInputs } from '../../solar/result'
import { siteDefaults } from '../../store/siteRecord'
import Button from '../Button'
import IconControl from '../IconControl'
import DeferredList from '../DeferredList'
import Notice from '../Notice'
import Screen from '../Screen'
import ImportedSite from './ImportedSite'
import TableProblem from './TableProblem'

function createPreviewRows(importedSites, records, defaults) {
  const savedSitesByName = new Map(records.map(({ site }) => [site.name, []]))
  for (const { site } of records) savedSitesByName.get(site.name).push(site)

  return importedSites.map((fields, index) => {
    const site = { ...defaults, ...fields }
    const sameNameSites = savedSitesByName.get(site.name) ?? []
    return { site, index, saved: sameNameSites.some((savedSite) => sameInputs(savedSite, site)) }
  })
}

/** What a table would add and what it refuses. A row identical to a saved site starts unticked. */
export default function ImportPreview({ table, onBack }) {
  const navigation = useNavigation()
  const { sites, settings } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  const records = useRecords()
  const [ticks, setTicks] = useState({})
  const toggle = useCallback(
    (index, ticked) => setTicks((all) => ({ ...all, [index]: ticked })),
    []
  )

  const rows = useMemo(
    () => createPreviewRows(table.sites, records, siteDefaults(settings.getState())),
    [table, records, settings]
  )
  const isTicked = ({ index, saved }) => ticks[index] ?? !saved
  const chosen = rows.filter(isTicked).map(({ site }) => site)
  const count = chosen.length
  const usesDefaults = table.sites.some(
    (site) => !('peakPowerKw' in site && 'systemLossPct' in site)
  )

  const [add, adding] = useBusy(async () => {
    if (await attempt(sites.add(chosen), t('import.added', { count }))) navigation.popTo('Sites')
  })

  return (
    <Screen
      list
      title={t('import.title')}
      subtitle={t('import.summary', { read: rows.length, refused: table.problems.length })}
      start={<IconControl icon='chevron-back' label={t('back')} onPress={onBack} />}
      footer={
        <Button
          kind='main'
          label={t('import.add', { count })}
          busy={adding}
          disabled={count === 0}
          onPress={add}
        />
      }
    >
      <DeferredList
        data={[...table.problems, ...rows]}
        header={usesDefaults ? <Notice text={t('import.defaults')} /> : null}
        renderItem={({ item }) =>
          item.site ? (
            <ImportedSite row={item} ticked={isTicked(item)} onToggle={toggle} />
          ) : (
            <TableProblem problem={item} />
          )
        }
      />
    </Screen>
  )
}
