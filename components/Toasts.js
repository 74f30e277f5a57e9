import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { useApp } from '../hooks/useApp'
import Notice from './Notice'

function Message({ kind, text }) {
  const { system } = useApp().services
  useEffect(() => void system.announce(text), [system, text])
  return (
    <View className='pointer-events-none w-full max-w-[600px] px-4'>
      <Notice kind={kind} text={text} />
    </View>
  )
}

const CONFIG = {
  success: ({ text1, isVisible }) => isVisible && <Message kind='done' text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message kind='error' text={text1} />,
}

/** At the top, clear of the main action, and letting taps through to the header. */
export default function Toasts() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 10} />
}
