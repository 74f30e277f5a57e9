import { createContext, use } from 'react'

export const IsPreloadedContext = createContext(false)

/** True while useScreenLink has mounted this screen and the user has not opened it yet. */
export const useIsPreloaded = () => use(IsPreloadedContext)
