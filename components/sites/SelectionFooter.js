import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import Wrap from '../Wrap'

export default function SelectionFooter({ siteIds, onDelete }) {
  const { t } = useText()
  const isEmpty = siteIds.length === 0
  const compareLink = useScreenLink('Compare', { siteIds })
  return (
    <Wrap>
      <Button icon='stats-chart' label={t('compare.title')} disabled={isEmpty} {...compareLink} />
      <Button
        kind='danger'
        icon='trash'
        label={t('delete')}
        disabled={isEmpty}
        onPress={() => onDelete(siteIds)}
      />
    </Wrap>
  )
}
