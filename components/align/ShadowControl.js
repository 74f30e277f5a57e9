import { useCallback } from 'react'
import { View } from 'react-native'
import { useText } from '../../hooks/useText'
import DragSurface from '../DragSurface'
import IconControl from '../IconControl'
import ShadowDial from '../svg/ShadowDial'

/** The shadow dial, whose line is dragged onto the real shadow or nudged there a degree at a time. */
export default function ShadowControl({ onSeen, ...dial }) {
  const { t } = useText()
  const drag = useCallback((bearingDeg) => onSeen(bearingDeg), [onSeen])
  const nudge = (byDeg) => () =>
    onSeen((dial.seenDeg ?? dial.reading.getState().expectedDeg ?? 0) + byDeg)
  return (
    <View className='w-full items-center'>
      <DragSurface label={t('shadow.dial')} size={dial.size} onDrag={drag}>
        <ShadowDial {...dial} />
      </DragSurface>
      <IconControl
        className='absolute bottom-0 left-0 bg-field'
        icon='arrow-undo'
        label={t('shadow.anticlockwise')}
        onPress={nudge(-1)}
      />
      <IconControl
        className='absolute bottom-0 right-0 bg-field'
        icon='arrow-redo'
        label={t('shadow.clockwise')}
        onPress={nudge(1)}
      />
    </View>
  )
}
