import { Fragment } from 'react'
import { View } from 'react-native'
import Deferred from './Deferred'
import List, { INITIAL_ROW_COUNT } from './List'

/**
 * A List for a screen that a tap opens. FlashList needs three layout passes to mount, so the first
 * paint shows the header and the first rows in a plain view.
 */
export default function DeferredList(props) {
  const { data, header, renderItem } = props
  const firstRows = (
    <View className='flex-1 gap-2 overflow-hidden px-4'>
      {header}
      {data.slice(0, INITIAL_ROW_COUNT).map((item, index) => (
        <Fragment key={index}>{renderItem({ item })}</Fragment>
      ))}
    </View>
  )
  return (
    <Deferred fallback={firstRows}>
      <List {...props} />
    </Deferred>
  )
}
