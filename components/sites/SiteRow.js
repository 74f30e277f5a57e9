import { memo, useRef, useState } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import CheckMark from '../CheckMark'
import SiteSummary from './SiteSummary'

/** `selected` is undefined unless the list is in selection mode. */
function SiteRow({ record, selected, onOpen, onSelect, onDelete }) {
  const { t } = useText()
  const siteId = record.site.id
  const isSelecting = selected !== undefined
  const swipeable = useRef(null)
  const [isSwiped, setIsSwiped] = useState(false)

  function handlePress() {
    if (isSelecting) onSelect(siteId)
    else if (!isSwiped) onOpen(siteId)
  }

  function handleLongPress() {
    if (!isSwiped) onSelect(siteId)
  }

  function handleDelete() {
    swipeable.current.close()
    onDelete(siteId)
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!isSelecting}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View className='w-36 pl-2'>
          {isSwiped && (
            <Button
              kind='danger'
              icon='trash'
              className='flex-1'
              label={t('delete')}
              onPress={handleDelete}
            />
          )}
        </View>
      )}
    >
      <Pressable
        testID='site-row'
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={handleDelete}
        onPress={handlePress}
        onLongPress={handleLongPress}
        className='flex-row items-center gap-3 rounded-lg bg-card px-4 py-3 active:bg-field'
      >
        {isSelecting && <CheckMark checked={selected} />}
        <SiteSummary record={record} />
      </Pressable>
    </Swipeable>
  )
}

export default memo(SiteRow)
