import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 16 }

// Sorting and searching reorder the data, and the scroll position must not follow a moved row.
const FIXED_SCROLL_POSITION = { disabled: true }

/** A virtualized list. Rows are recycled, so a row must reset its state when its item changes. */
export default function List({ header, renderItem, ...props }) {
  return (
    <FlashList
      tabIndex={0}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      drawDistance={120}
      ListHeaderComponent={header ? <View className='gap-2 pb-2'>{header}</View> : null}
      renderItem={(info) => <View className='pb-2'>{renderItem(info)}</View>}
      {...props}
    />
  )
}
