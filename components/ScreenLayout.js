import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { IsPreloadedContext } from '../hooks/useIsPreloaded'
import DeferredLanguage from './DeferredLanguage'

export default function ScreenLayout({ children }) {
  const isFocused = useIsFocused()
  const [isPreloaded, setIsPreloaded] = useState(!isFocused)
  if (isFocused && isPreloaded) setIsPreloaded(false)
  return (
    <IsPreloadedContext value={isPreloaded}>
      <DeferredLanguage isEnabled={!isFocused}>{children}</DeferredLanguage>
    </IsPreloadedContext>
  )
}
