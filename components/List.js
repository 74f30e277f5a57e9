import { FlatList } from 'react-native'

/** The long lists of the app, which draw little more than what is in view. */
export default function List(props) {
  return (
    <FlatList
      tabIndex={0}
      contentContainerClassName='grow gap-2 px-4 pb-2'
      keyboardShouldPersistTaps='handled'
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...props}
    />
  )
}
