import { memo, useRef, useState } from 'react'
import { View } from 'react-native'
import { Pressable } from 'react-native-gesture-handler'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useText } from '../../hooks/useText'
import Button from '../Button'
import CheckMark from '../CheckMark'
import SiteSummary from './SiteSummary'

const dimWhenPressed = ({ pressed }) => pressed && { opacity: 0.6 }

/** `selected` is undefined unless the list is being selected from. */
function SiteRow({ record, selected, onOpen, onSelect, onDelete }) {
  const { t } = useText()
  const { id } = record.site
  const selecting = selected !== undefined
  const swipeable = useRef(null)
  const [swiped, setSwiped] = useState(false)

  // In a browser a swipe also presses the row.
  const unlessSwiped = (action) => () => swiped || action(id)
  const actions = { activate: selecting ? onSelect : onOpen, delete: onDelete }

  function askToDelete() {
    swipeable.current.close()
    onDelete(id)
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!selecting}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <View className='w-36 pl-2'>
          {swiped && (
            <Button
              kind='danger'
              icon='trash'
              className='flex-1'
              label={t('delete')}
              onPress={askToDelete}
            />
          )}
        </View>
      )}
    >
      <Pressable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        accessibilityActions={[{ name: 'activate' }, { name: 'delete', label: t('delete') }]}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName](id)}
        onPress={unlessSwiped(actions.activate)}
        onLongPress={unlessSwiped(onSelect)}
        style={dimWhenPressed}
      >
        <View className='flex-row items-center gap-3 rounded-lg bg-card px-4 py-3'>
          {selecting && <CheckMark checked={selected} />}
          <SiteSummary record={record} />
        </View>
      </Pressable>
    </Swipeable>
  )
}

export default memo(SiteRow)
