import memoizeOne from 'memoize-one'
import { useMemo } from 'react'

/** `useStore` calls its selector three times per update. The returned one computes once per state. */
export const useMemoizedSelector = (selector) => useMemo(() => memoizeOne(selector), [selector])
