import { useIsFocused } from '@react-navigation/native'
import DeferredLanguage from './DeferredLanguage'

export default function ScreenLayout({ children }) {
  return <DeferredLanguage isEnabled={!useIsFocused()}>{children}</DeferredLanguage>
}
