import { memo } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '../../hooks/useApp'
import { useMarkAligned } from '../../hooks/useMarkAligned'
import { useLogs } from '../../hooks/useStored'
import { useText } from '../../hooks/useText'
import { MAX_ROW } from '../../utils/limits'
import AppText from '../AppText'
import Button from '../Button'
import IconControl from '../IconControl'
import Wrap from '../Wrap'

/** The row stepper and "Mark aligned". The row starts where the site's last log left off. */
function MarkBar({ siteId, reading }) {
  const { activity } = useApp()
  const { t, format } = useText()
  const [lastLog = { row: 1 }] = useLogs(siteId).logs?.slice(-1) ?? []
  const row = useStore(activity, ({ rows }) => (siteId in rows ? rows[siteId] : lastLog.row))
  const step = (by) => () => activity.setRow(siteId, (row ?? 0) + by || null)
  const mark = useMarkAligned(reading, siteId, row)

  return (
    <Wrap>
      <View className='grow flex-row items-center justify-between rounded-lg bg-card'>
        <IconControl
          icon='chevron-back'
          label={t('rows.previous')}
          disabled={row === null}
          onPress={step(-1)}
        />
        <AppText size='strong' aria-live='polite'>
          {format.row(row)}
        </AppText>
        <IconControl
          icon='chevron-forward'
          label={t('rows.next')}
          disabled={row === MAX_ROW}
          onPress={step(1)}
        />
      </View>
      <Button kind='main' label={t('align.mark')} {...mark} />
    </Wrap>
  )
}

export default memo(MarkBar)
