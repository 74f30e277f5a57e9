import { View } from 'react-native'
import { useStore } from 'zustand'
import { useMemoizedSelector } from '../../hooks/useMemoizedSelector'
import { useText } from '../../hooks/useText'
import { instructionFor } from '../../localization/instruction'
import AppText from '../AppText'

export default function Instruction({ reading, aligned }) {
  const text = useText()
  const selectInstruction = useMemoizedSelector((state) => instructionFor(state, text))
  const instruction = useStore(reading, selectInstruction)
  const blocked = useStore(reading, ({ obstacle }) => obstacle !== null)
  const look = blocked
    ? { size: 'title', tone: 'caution' }
    : { size: 'large', tone: aligned ? 'go' : 'ink' }
  return (
    <View className='min-h-9 justify-center'>
      <AppText testID='instruction' className='text-center' {...look}>
        {instruction}
      </AppText>
    </View>
  )
}
