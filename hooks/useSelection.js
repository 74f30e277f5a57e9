import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

/** The ids chosen among these records, or a null `selection` while the list is only being read. */
export function useSelection(records) {
  const [chosen, setChosen] = useState(null)
  const clear = useCallback(() => setChosen(null), [])

  const toggle = useCallback(
    (siteId) =>
      setChosen((before) => {
        const after = new Set(before)
        if (!after.delete(siteId)) after.add(siteId)
        return after
      }),
    []
  )

  const selection = useMemo(
    () => chosen && new Set(records.map(({ site }) => site.id).filter((id) => chosen.has(id))),
    [chosen, records]
  )

  const selecting = chosen !== null
  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clear()
        return true
      })
      return () => subscription.remove()
    }, [selecting, clear])
  )

  return {
    selection,
    toggle,
    clear,
    select: (siteIds) => setChosen((before) => new Set([...(before ?? []), ...siteIds])),
  }
}
