import { useCallback, useMemo, useState } from 'react'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import IconControl from '../components/IconControl'
import List from '../components/List'
import Screen from '../components/Screen'
import DeleteSitesDialog from '../components/sites/DeleteSitesDialog'
import NoSites from '../components/sites/NoSites'
import SelectionContext from '../components/sites/SelectionContext'
import SelectionFooter from '../components/sites/SelectionFooter'
import SiteRow from '../components/sites/SiteRow'
import SitesActions from '../components/sites/SitesActions'
import SiteSearch from '../components/sites/SiteSearch'
import SitesFooter from '../components/sites/SitesFooter'
import UnreadableNotice from '../components/sites/UnreadableNotice'
import Wordmark from '../components/sites/Wordmark'
import { useSelection } from '../hooks/useSelection'
import { useRecords, useSetting } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { searchSites, sortSites } from '../utils/siteOrder'

/** About as many as fill a phone's screen. */
const SEARCH_FROM_SITES = 7

const getSiteId = ({ site }) => site.id

export default function SitesScreen() {
  const { t } = useText()
  const records = useRecords()
  const order = useSetting('siteOrder')
  const [query, setQuery] = useState('')
  const [deleting, setDeleting] = useState(null)
  const { selection, select, toggle, clear } = useSelection(records)

  const isSearchable = records.length >= SEARCH_FROM_SITES || query !== ''
  const sortedRecords = useMemo(() => sortSites(records, order), [records, order])
  const matches = useMemo(() => searchSites(sortedRecords, query), [sortedRecords, query])
  const matchIds = useMemo(() => matches.map(getSiteId), [matches])

  const confirmDelete = useCallback((siteId) => setDeleting([siteId]), [])
  const renderSite = useCallback(
    ({ item }) => <SiteRow record={item} onSelect={toggle} onDelete={confirmDelete} />,
    [toggle, confirmDelete]
  )

  const browsing = {
    start: <Wordmark />,
    actions: <SitesActions siteCount={records.length} onStartSelection={() => select([])} />,
    footer: records.length > 0 && <SitesFooter siteCount={records.length} matchIds={matchIds} />,
  }

  const selecting = selection && {
    title: t('sites.selected', { count: selection.size }),
    start: <IconControl icon='close' label={t('cancel')} onPress={clear} />,
    actions: <Button kind='quiet' label={t('sites.selectAll')} onPress={() => select(matchIds)} />,
    footer: <SelectionFooter siteIds={[...selection]} onDelete={setDeleting} />,
  }

  return (
    <Screen list {...(selecting || browsing)}>
      <SelectionContext value={selection}>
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
      </SelectionContext>
      {deleting && (
        <DeleteSitesDialog siteIds={deleting} onClose={() => setDeleting(null)} onDeleted={clear} />
      )}
    </Screen>
  )
}
