import { createContext, memo, use, useEffect, useRef, useState } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import useLatestCallback from 'use-latest-callback'
import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import CheckMark from '../CheckMark'
import SelectionContext from './SelectionContext'
import SiteSummary from './SiteSummary'

// Swipeable and Pressable are expensive to render, so the row's state bypasses them in contexts.
const RecordContext = createContext(null)
const IsSelectedContext = createContext(undefined)
const IsSwipedContext = createContext(false)

function RowSummary() {
  return <SiteSummary record={use(RecordContext)} />
}

function RowButton({ onPressIn, onPress, onLongPress, onDelete }) {
  const { t } = useText()
  const isSelected = use(IsSelectedContext)
  return (
    <Pressable
      testID='site-row'
      role='button'
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={[{ name: 'delete', label: t('delete') }]}
      onAccessibilityAction={onDelete}
      delayPressIn={0}
      onPressIn={onPressIn}
      onPress={onPress}
      onLongPress={onLongPress}
      className='flex-row items-center gap-3 rounded-lg bg-card px-4 py-3 active:bg-field'
    >
      {isSelected !== undefined && <CheckMark checked={isSelected} />}
      <RowSummary />
    </Pressable>
  )
}

function DeleteAction({ onPress }) {
  const { t } = useText()
  const isSwiped = use(IsSwipedContext)
  return (
    <View className='w-36 pl-2'>
      {isSwiped && (
        <Button
          kind='danger'
          icon='trash'
          className='flex-1'
          label={t('delete')}
          onPress={onPress}
        />
      )}
    </View>
  )
}

const SwipeableRow = memo(function SwipeableRow({ ref, onSwipeChange, ...handlers }) {
  return (
    <Swipeable
      ref={ref}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      renderRightActions={() => <DeleteAction onPress={handlers.onDelete} />}
    >
      <RowButton {...handlers} />
    </Swipeable>
  )
})

function SiteRow({ record, onSelect, onDelete }) {
  const siteId = record.site.id
  const selection = use(SelectionContext)
  const swipeable = useRef(null)
  const [isSwiped, setIsSwiped] = useState(false)

  // Closes an open row when the list recycles it for another site.
  useEffect(() => (isSwiped ? swipeable.current.close : undefined), [siteId, isSwiped])

  const link = useScreenLink('SiteResult', { siteId })
  const onPress = selection ? onSelect : link.onPress
  const handlePressIn = useLatestCallback(() => !isSwiped && !selection && link.onPressIn())
  const handlePress = useLatestCallback(() => !isSwiped && onPress(siteId))
  const handleLongPress = useLatestCallback(() => !isSwiped && onSelect(siteId))
  const handleDelete = useLatestCallback(() => {
    swipeable.current.close()
    onDelete(siteId)
  })

  return (
    <RecordContext value={record}>
      <IsSelectedContext value={selection?.has(siteId)}>
        <IsSwipedContext value={isSwiped}>
          <SwipeableRow
            ref={swipeable}
            onSwipeChange={setIsSwiped}
            onPressIn={handlePressIn}
            onPress={handlePress}
            onLongPress={handleLongPress}
            onDelete={handleDelete}
          />
        </IsSwipedContext>
      </IsSelectedContext>
    </RecordContext>
  )
}

export default memo(SiteRow)
