import { useEffect } from 'react'
import { View } from 'react-native'
import { useApp } from '../hooks/useApp'
import { useText } from '../hooks/useText'
import Button from './Button'
import EmptyState from './EmptyState'

/** Shown in place of a screen that failed to render. The stores live above it, and are untouched. */
export default function Recovery({ resetErrorBoundary }) {
  const { system } = useApp().services
  const { t } = useText()
  useEffect(() => void system.announce(t('recovery.title')), [system, t])
  return (
    <View className='flex-1 p-4'>
      <EmptyState icon='bandage-outline' title={t('recovery.title')} text={t('recovery.text')}>
        <Button kind='main' label={t('recovery.action')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </View>
  )
}
