import { useText } from '../../hooks/useText'
import Button from '../Button'
import Wrap from '../Wrap'

export default function SelectionFooter({ isEmpty, onCompare, onDelete }) {
  const { t } = useText()
  return (
    <Wrap>
      <Button
        icon='stats-chart'
        label={t('compare.title')}
        disabled={isEmpty}
        onPress={onCompare}
      />
      <Button
        kind='danger'
        icon='trash'
        label={t('delete')}
        disabled={isEmpty}
        onPress={onDelete}
      />
    </Wrap>
  )
}
