import { useState } from 'react'
import { useStore } from 'zustand'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import ConfirmDialog from '../ConfirmDialog'
import Notice from '../Notice'
import Wrap from '../Wrap'

export default function UnreadableNotice() {
  const { vault, upkeep } = useApp()
  const { t } = useText()
  const attempt = useAttempt()
  const { unreadable } = useStore(vault)
  const [asking, setAsking] = useState(false)
  if (unreadable.size === 0) return null

  return (
    <Notice
      kind='caution'
      text={t('unreadable.notice', { count: unreadable.size })}
      hint={t('unreadable.hint')}
    >
      <Wrap>
        <Button label={t('retry')} onPress={upkeep.retry} />
        {[...unreadable.values()].includes('damaged') && (
          <Button label={t('unreadable.discard')} onPress={() => setAsking(true)} />
        )}
      </Wrap>
      {asking && (
        <ConfirmDialog
          title={t('unreadable.discardTitle')}
          text={t('unreadable.discardText')}
          onConfirm={() => attempt(upkeep.discardDamaged())}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  )
}
