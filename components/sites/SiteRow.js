import { createContext, memo, use, useEffect, useRef, useState } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import CheckMark from '../CheckMark'
import SiteSummary from './SiteSummary'

// Swipeable is expensive to re-render, so a row's data reaches its children through this context.
const RowContext = createContext(null)

function RowContent() {
  const { t } = useText()
  const { record, selected, isSwiped, onOpen, onSelect, onDelete } = use(RowContext)
  const siteId = record.site.id
  const isSelecting = selected !== undefined
  const onPress = isSelecting ? onSelect : onOpen
  return (
    <Pressable
      testID='site-row'
      role='button'
      aria-pressed={selected}
      accessibilityState={{ selected }}
      accessibilityActions={[{ name: 'delete', label: t('delete') }]}
      onAccessibilityAction={onDelete}
      onPress={() => !isSwiped && onPress(siteId)}
      onLongPress={() => !isSwiped && onSelect(siteId)}
      className='flex-row items-center gap-3 rounded-lg bg-card px-4 py-3 active:bg-field'
    >
      {isSelecting && <CheckMark checked={selected} />}
      <SiteSummary record={record} />
    </Pressable>
  )
}

function DeleteAction() {
  const { t } = useText()
  const { isSwiped, onDelete } = use(RowContext)
  return (
    <View className='w-36 pl-2'>
      {isSwiped && (
        <Button
          kind='danger'
          icon='trash'
          className='flex-1'
          label={t('delete')}
          onPress={onDelete}
        />
      )}
    </View>
  )
}

const SwipeableRow = memo(function SwipeableRow({ ref, onSwipeChange }) {
  return (
    <Swipeable
      ref={ref}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      renderRightActions={() => <DeleteAction />}
    >
      <RowContent />
    </Swipeable>
  )
})

/** `selected` is undefined unless the list is in selection mode. */
function SiteRow({ record, selected, onOpen, onSelect, onDelete }) {
  const siteId = record.site.id
  const swipeable = useRef(null)
  const [isSwiped, setIsSwiped] = useState(false)

  // Closes an open row when the list recycles it for another site.
  useEffect(() => (isSwiped ? swipeable.current.close : undefined), [siteId, isSwiped])

  function handleDelete() {
    swipeable.current.close()
    onDelete(siteId)
  }

  return (
    <RowContext value={{ record, selected, isSwiped, onOpen, onSelect, onDelete: handleDelete }}>
      <SwipeableRow ref={swipeable} onSwipeChange={setIsSwiped} />
    </RowContext>
  )
}

export default memo(SiteRow)
