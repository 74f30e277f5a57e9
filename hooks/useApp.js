import { createContext, useContext } from 'react'

export const NoonmarkContext = createContext(null)

/** The stores, the `services` they were built on, and the `t` and `format` of the current language. */
export const useApp = () => useContext(NoonmarkContext)
