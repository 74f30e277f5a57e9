import { use, useRef, useState } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import LinkRow from './LinkRow'
import ScrollContext from './ScrollContext'

/** A collapsible section that scrolls into view as it opens. It must be a direct child of a Screen. */
export default function Fold({ children, ...props }) {
  const scrollViewRef = use(ScrollContext)
  const isMotionReduced = useReducedMotion()
  const [isOpen, setIsOpen] = useState(false)
  const isScrollPending = useRef(false)

  function toggleSection() {
    isScrollPending.current = !isOpen
    setIsOpen(!isOpen)
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (!isScrollPending.current) return
    isScrollPending.current = false
    scrollViewRef.current?.scrollTo({ y: layout.y, animated: !isMotionReduced })
  }

  return (
    <View className='rounded-lg bg-card' onLayout={handleLayout}>
      <LinkRow
        aria-expanded={isOpen}
        end={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={toggleSection}
        {...props}
      />
      {isOpen && <View className='gap-3 px-4 pb-4'>{children}</View>}
    </View>
  )
}
