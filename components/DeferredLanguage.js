import { useDeferredValue } from 'react'
import { NoonmarkContext, useApp } from '../hooks/useApp'

/** For `children` that are out of view: renders a change of language after the visible text. */
export default function DeferredLanguage({ isEnabled = true, children }) {
  const app = useApp()
  const deferredApp = useDeferredValue(app)
  return <NoonmarkContext value={isEnabled ? deferredApp : app}>{children}</NoonmarkContext>
}
