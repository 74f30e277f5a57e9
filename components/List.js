import { FlashList } from '@shopify/flash-list'
import { useCallback, useDeferredValue } from 'react'
import { View } from 'react-native'

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 16 }

// Sorting and searching reorder the data, and the scroll position must not follow a moved row.
const FIXED_SCROLL_POSITION = { disabled: true }

// The first paint has only these rows. A background render adds the others.
const INITIAL_ROW_COUNT = 3

/** A virtualized list. Rows are recycled, so a row must reset its state when its item changes. */
export default function List({ data, header, renderItem, ...props }) {
  const isMounted = useDeferredValue(true, false)
  const renderRow = useCallback(
    (info) => <View className='pb-2'>{renderItem(info)}</View>,
    [renderItem]
  )
  return (
    <FlashList
      tabIndex={0}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      data={isMounted ? data : data.slice(0, INITIAL_ROW_COUNT)}
      overrideProps={{ initialDrawBatchSize: INITIAL_ROW_COUNT }}
      drawDistance={120}
      ListHeaderComponent={header ? <View className='gap-2 pb-2'>{header}</View> : null}
      renderItem={renderRow}
      {...props}
    />
  )
}
