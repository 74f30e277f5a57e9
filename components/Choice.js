import { memo } from 'react'
import { View } from 'react-native'
import useLatestCallback from 'use-latest-callback'
import AppText from './AppText'
import Caption from './Caption'
import Touchable from './Touchable'

const ChoiceOption = memo(function ChoiceOption({ value, text, label, isSelected, onSelect }) {
  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      label={label ?? text}
      onPress={() => onSelect(value)}
      className={`max-w-full grow items-center justify-center rounded-lg border-2 px-2 ${isSelected ? 'border-go bg-screen' : 'border-transparent'}`}
    >
      <AppText size='small' tone={isSelected ? 'go' : 'ink'} className='text-center font-semibold'>
        {text}
      </AppText>
    </Touchable>
  )
})

/** One of a few `options`, each `{ value, text }` and a spoken `label` where the text is too short. */
export default function Choice({ label, captioned, options, value, onChange }) {
  const handleSelect = useLatestCallback(onChange)
  return (
    <View className='gap-1'>
      {captioned && <Caption>{label}</Caption>}
      <View role='radiogroup' aria-label={label} className='flex-row flex-wrap rounded-lg bg-field'>
        {options.map((option) => (
          <ChoiceOption
            key={String(option.value)}
            {...option}
            isSelected={option.value === value}
            onSelect={handleSelect}
          />
        ))}
      </View>
    </View>
  )
}
