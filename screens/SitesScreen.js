import { useCallback, useMemo, useState } from 'react'
import { Text, View } from 'react-native'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import IconControl from '../components/IconControl'
import List from '../components/List'
import Screen from '../components/Screen'
import DeleteSitesDialog from '../components/sites/DeleteSitesDialog'
import NoSites from '../components/sites/NoSites'
import SiteRow from '../components/sites/SiteRow'
import SiteSearch from '../components/sites/SiteSearch'
import UnreadableNotice from '../components/sites/UnreadableNotice'
import Wrap from '../components/Wrap'
import { useSelection } from '../hooks/useSelection'
import { useRecords, useSetting } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { searchSites, sortSites } from '../utils/siteOrder'

/** About as many as fill a phone's screen. */
const SEARCH_FROM_SITES = 7

const getSiteId = ({ site }) => site.id

export default function SitesScreen({ navigation }) {
  const { t } = useText()
  const records = useRecords()
  const order = useSetting('siteOrder')
  const [query, setQuery] = useState('')
  const [deleting, setDeleting] = useState(null)
  const { selection, select, toggle, clear } = useSelection(records)

  const isSearchable = records.length >= SEARCH_FROM_SITES || query !== ''
  const sortedRecords = useMemo(() => sortSites(records, order), [records, order])
  const matches = useMemo(() => searchSites(sortedRecords, query), [sortedRecords, query])
  const getMatchIds = () => matches.map(getSiteId)

  const openSite = useCallback(
    (siteId) => navigation.navigate('SiteResult', { siteId }),
    [navigation]
  )
  const confirmDelete = useCallback((siteId) => setDeleting([siteId]), [])
  const renderSite = useCallback(
    ({ item }) => (
      <SiteRow
        record={item}
        selected={selection?.has(item.site.id)}
        onOpen={openSite}
        onSelect={toggle}
        onDelete={confirmDelete}
      />
    ),
    [selection, openSite, toggle, confirmDelete]
  )

  const browsing = {
    start: (
      <Text
        role='heading'
        aria-level={1}
        allowFontScaling={false}
        className='pl-3 font-[Baumans] text-[30px] text-ink'
      >
        Noonmark
      </Text>
    ),
    actions: (
      <>
        {records.length > 0 && (
          <IconControl
            icon='download-outline'
            label={t('import.title')}
            onPress={() => navigation.navigate('Import')}
          />
        )}
        {records.length > 1 && (
          <IconControl
            icon='checkmark-circle-outline'
            label={t('sites.select')}
            onPress={() => select([])}
          />
        )}
        <IconControl
          icon='settings-outline'
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </>
    ),
    footer: records.length > 0 && (
      <View className='flex-row items-center gap-2'>
        <View className='flex-1'>
          {records.length > 1 && (
            <Wrap>
              <Button
                label={t('compare.title')}
                disabled={matches.length === 0}
                onPress={() => navigation.navigate('Compare', { siteIds: getMatchIds() })}
              />
              <Button
                label={t('batch.title')}
                onPress={() => navigation.navigate('CalculateAll')}
              />
            </Wrap>
          )}
        </View>
        <IconControl
          icon='add'
          tone='screen'
          className='h-14 w-14 bg-go'
          label={t('sites.add')}
          onPress={() => navigation.navigate('SiteForm')}
        />
      </View>
    ),
  }

  const selecting = selection && {
    title: t('sites.selected', { count: selection.size }),
    start: <IconControl icon='close' label={t('cancel')} onPress={clear} />,
    actions: (
      <Button kind='quiet' label={t('sites.selectAll')} onPress={() => select(getMatchIds())} />
    ),
    footer: (
      <Wrap>
        <Button
          icon='stats-chart'
          label={t('compare.title')}
          disabled={selection.size === 0}
          onPress={() => navigation.navigate('Compare', { siteIds: [...selection] })}
        />
        <Button
          kind='danger'
          icon='trash'
          label={t('delete')}
          disabled={selection.size === 0}
          onPress={() => setDeleting([...selection])}
        />
      </Wrap>
    ),
  }

  return (
    <Screen list {...(selecting || browsing)}>
      <List
        data={matches}
        keyExtractor={getSiteId}
        header={
          <>
            <UnreadableNotice />
            {isSearchable && <SiteSearch query={query} onQuery={setQuery} order={order} />}
          </>
        }
        ListEmptyComponent={
          records.length === 0 ? (
            <NoSites />
          ) : (
            <EmptyState icon='search' title={t('sites.noMatch')} text={t('sites.noMatchText')} />
          )
        }
        renderItem={renderSite}
      />
      {deleting && (
        <DeleteSitesDialog siteIds={deleting} onClose={() => setDeleting(null)} onDeleted={clear} />
      )}
    </Screen>
  )
}
