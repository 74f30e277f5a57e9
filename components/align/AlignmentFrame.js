import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useCues } from '../../hooks/useCues'
import { useSetting } from '../../hooks/useStored'
import { useText } from '../../hooks/useText'
import { isFresh } from '../../solar/result'
import { targetOf } from '../../solar/target'
import IconControl from '../IconControl'
import Screen from '../Screen'
import StaleBadge from '../StaleBadge'
import TargetNotice from '../TargetNotice'
import MarkBar from './MarkBar'

/** What both alignment screens share: the cues, the tone's switch, whose target it is, and the mark. */
export default function AlignmentFrame({ title, record, reading, children }) {
  const { settings } = useApp()
  const { t, format } = useText()
  const attempt = useAttempt()
  const tone = useSetting('tone')
  const target = targetOf(record)
  const isBest = target.source === 'best'
  const asking = target.source === 'pending'
  useCues(reading)

  return (
    <Screen
      title={title}
      subtitle={isBest ? record.site.name : t('target.is', { source: format.targetSource(target) })}
      actions={
        <IconControl
          role='switch'
          aria-checked={tone}
          label={t('align.tone')}
          icon={tone ? 'volume-high' : 'volume-mute-outline'}
          tone={tone ? 'go' : 'muted'}
          onPress={() => attempt(settings.set('tone', !tone))}
        />
      }
      footer={<MarkBar siteId={record.site.id} reading={reading} />}
    >
      {isBest && !isFresh(record.result) && <StaleBadge />}
      {asking && <TargetNotice record={record} />}
      {children}
      {!asking && <TargetNotice record={record} />}
    </Screen>
  )
}
