import { FlashList, useFlashListContext } from '@shopify/flash-list'
import { useDeferredValue } from 'react'
import { View } from 'react-native'

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 16 }
const CELL_STYLE = { paddingBottom: 8 }

// Sorting and searching reorder the data, and the scroll position must not follow a moved row.
const FIXED_SCROLL_POSITION = { disabled: true }

// The first paint has only these rows. A background render adds the others.
export const INITIAL_ROW_COUNT = 3

function ListCell({ ref, index, style, onLayout, children }) {
  const list = useFlashListContext()

  // FlashList throws on a layout event whose row has since been removed from the data.
  function handleLayout(event) {
    if (list.getRef()?.getLayout(index)) onLayout(event)
  }

  return (
    <View ref={ref} style={[style, CELL_STYLE]} onLayout={handleLayout}>
      {children}
    </View>
  )
}

/** A virtualized list. Rows are recycled, so a row must reset its state when its item changes. */
export default function List({ data, header, ...props }) {
  const isMounted = useDeferredValue(true, false)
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
      CellRendererComponent={ListCell}
      {...props}
    />
  )
}
