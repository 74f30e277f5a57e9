import { View } from 'react-native'
import AppText from './AppText'
import Caption from './Caption'
import Touchable from './Touchable'

/** One of a few `options`, each `{ value, text }` and a spoken `label` where the text is too short. */
export default function Choice({ label, captioned, options, value, onChange }) {
  return (
    <View className='gap-1'>
      {captioned && <Caption>{label}</Caption>}
      <View role='radiogroup' aria-label={label} className='flex-row flex-wrap rounded-lg bg-field'>
        {options.map((option) => {
          const chosen = option.value === value
          return (
            <Touchable
              key={String(option.value)}
              role='radio'
              aria-checked={chosen}
              label={option.label ?? option.text}
              onPress={() => onChange(option.value)}
              className={`max-w-full grow items-center justify-center rounded-lg border-2 px-2 ${chosen ? 'border-go bg-screen' : 'border-transparent'}`}
            >
              <AppText
                size='small'
                tone={chosen ? 'go' : 'ink'}
                className='text-center font-semibold'
              >
                {option.text}
              </AppText>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}
