import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useBusy } from '../../hooks/useBusy'
import { useRows } from '../../hooks/useRows'
import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import { MAX_NAME_LENGTH } from '../../utils/limits'
import { useSiteReport } from '../documents/useSiteReport'
import LinkRow from '../LinkRow'
import DeleteSitesDialog from '../sites/DeleteSitesDialog'

export default function SiteLinks({ record }) {
  const navigation = useNavigation()
  const { sites } = useApp()
  const { t, format } = useText()
  const attempt = useAttempt()
  const { site, result, plan } = record
  const { summary } = useRows(record)
  const [shareReport, reporting] = useSiteReport(record)
  const [deleting, setDeleting] = useState(false)
  const roofLink = useScreenLink('MyRoof', { siteId: site.id })
  const historyLink = useScreenLink('History', { siteId: site.id })

  const [duplicate] = useBusy(() => {
    const suffix = ` ${t('sites.copySuffix')}`
    const name =
      [...site.name]
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trim() + suffix
    const showCopy = (siteId) => navigation.replace('SiteResult', { siteId })
    return attempt(sites.duplicate(site.id, name).then(showCopy), t('sites.duplicated'))
  })

  return (
    <>
      <LinkRow
        icon='home-outline'
        label={t('roof.title')}
        detail={plan.roof ? format.plane(plan.roof) : t('roof.teaser')}
        {...roofLink}
      />
      <LinkRow icon='list-outline' label={t('history.title')} detail={summary} {...historyLink} />
      {result && (
        <LinkRow
          icon='document-text-outline'
          label={t('report.action')}
          end='share-outline'
          busy={reporting}
          onPress={shareReport}
        />
      )}
      <LinkRow
        icon='copy-outline'
        label={t('sites.duplicate')}
        detail={t('sites.duplicateDetail')}
        end={null}
        onPress={duplicate}
      />
      <LinkRow
        icon='trash-outline'
        tone='dangerPale'
        label={t('sites.delete')}
        end={null}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <DeleteSitesDialog
          siteIds={[site.id]}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  )
}
