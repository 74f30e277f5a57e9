import { useIsFocused } from '@react-navigation/native'
import { useDeferredValue } from 'react'
import { NoonmarkContext, useApp } from '../hooks/useApp'

/** Defers a change of language for an unfocused screen, so that the focused one paints first. */
export default function ScreenProvider({ children }) {
  const app = useApp()
  const deferredApp = useDeferredValue(app)
  return <NoonmarkContext value={useIsFocused() ? app : deferredApp}>{children}</NoonmarkContext>
}
