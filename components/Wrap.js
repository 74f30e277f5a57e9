import { Children } from 'react'
import { View } from 'react-native'

/** Side by side where they fit, and one under another where long words or large text need it. */
export default function Wrap({ children }) {
  return (
    <View className='flex-row flex-wrap gap-2'>
      {Children.map(children, (child) => child && <View className='max-w-full grow'>{child}</View>)}
    </View>
  )
}
