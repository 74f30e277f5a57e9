import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useText } from '../hooks/useText'
import ConfirmDialog from './ConfirmDialog'

const BACK = ['GO_BACK', 'POP']

/** While `active`, asks before going back would lose what was typed. Moving on after a save is free. */
export default function DiscardGuard({ active }) {
  const navigation = useNavigation()
  const { t } = useText()
  const [leave, setLeave] = useState(null)

  usePreventRemove(active, ({ data: { action } }) => {
    if (BACK.includes(action.type)) setLeave(action)
    else navigation.dispatch(action)
  })

  return (
    leave && (
      <ConfirmDialog
        title={t('discard.title')}
        text={t('discard.text')}
        cancelLabel={t('discard.keep')}
        confirmLabel={t('discard.confirm')}
        onClose={() => setLeave(null)}
        onConfirm={() => navigation.dispatch(leave)}
      />
    )
  )
}
