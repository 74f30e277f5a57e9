import { useState } from 'react'
import { View } from 'react-native'
import LinkRow from './LinkRow'

/** A section that stays folded away, and costs nothing, until it is asked for. */
export default function Fold({ children, ...props }) {
  const [open, setOpen] = useState(false)
  return (
    <View className='rounded-lg bg-card'>
      <LinkRow
        aria-expanded={open}
        end={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!open)}
        {...props}
      />
      {open && <View className='gap-3 px-4 pb-4'>{children}</View>}
    </View>
  )
}
