import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'

/** Fills a screen that has nothing to show, and says what to do next. */
export default function EmptyState({ icon, picture, title, text, children }) {
  return (
    <View className='grow items-center justify-center gap-3 px-2 py-6'>
      {picture ?? <Icon name={icon} tone='muted' size={48} />}
      <AppText size='title' className='text-center'>
        {title}
      </AppText>
      {text && (
        <AppText tone='muted' className='text-center'>
          {text}
        </AppText>
      )}
      <View className='w-full max-w-[296px] gap-2'>{children}</View>
    </View>
  )
}
