import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useText } from '../../hooks/useText'
import ConfirmDialog from '../ConfirmDialog'

export default function DeleteSitesDialog({ siteIds, onClose, onDeleted }) {
  const { sites } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  const about = { count: siteIds.length, name: sites.get(siteIds[0])?.site.name }

  async function remove() {
    if (await attempt(sites.remove(siteIds), t('sites.deleted', about))) onDeleted()
  }

  return (
    <ConfirmDialog
      title={t('sites.deleteTitle', about)}
      text={t('sites.deleteText')}
      onConfirm={remove}
      onClose={onClose}
    />
  )
}
