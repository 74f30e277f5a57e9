import { useRef } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useApp } from '../hooks/useApp'
import Header from './Header'
import ScrollContext from './ScrollContext'

const FILL = { flex: 1 }

/**
 * The frame of every screen: a header, a `pinned` part, the scrolling content and a `footer` for the
 * main action. A screen whose content is a `list` scrolls it itself.
 */
export default function Screen({
  title,
  subtitle,
  start,
  actions,
  pinned,
  footer,
  list,
  children,
}) {
  const { noteTouch } = useApp().activity
  const { top, bottom } = useSafeAreaInsets()
  const scrollViewRef = useRef(null)
  return (
    <KeyboardAvoidingView behavior='padding' style={FILL}>
      <View
        className='w-full max-w-[600px] flex-1 self-center'
        style={{ paddingTop: top, paddingBottom: bottom }}
        onTouchStart={noteTouch}
        onTouchMove={noteTouch}
      >
        <Header title={title} subtitle={subtitle} start={start} actions={actions} />
        {pinned && <View className='gap-2 px-4 pb-2'>{pinned}</View>}
        {list ? (
          children
        ) : (
          <ScrollView
            ref={scrollViewRef}
            testID='screen-content'
            tabIndex={0}
            keyboardShouldPersistTaps='handled'
            contentContainerClassName={`grow gap-2 px-4 ${footer ? 'pb-1' : 'pb-4'}`}
          >
            <ScrollContext value={scrollViewRef}>{children}</ScrollContext>
          </ScrollView>
        )}
        {footer && <View className='gap-2 px-4 pb-3 pt-2'>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  )
}
