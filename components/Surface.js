import { View } from 'react-native'
import AppText from './AppText'

export default function Surface({ title, className = '', children }) {
  return (
    <View className={`gap-3 rounded-lg bg-card p-4 ${className}`}>
      {title && (
        <AppText size='title' role='heading' aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  )
}
