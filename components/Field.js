import { TextInput, View } from 'react-native'
import Caption from './Caption'
import colors from './colors.json'

/** A labelled input with its error beneath it. Children stand to its right. */
export default function Field({
  label,
  note,
  error,
  onChange,
  className = 'flex-1',
  children,
  ...props
}) {
  const border = error ? 'border-dangerPale' : 'border-edge'
  return (
    <View className='gap-1'>
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <Caption className='shrink'>{label}</Caption>
        {note && <Caption className='shrink'>{note}</Caption>}
      </View>
      <View className='flex-row items-center gap-2'>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || undefined}
          autoCorrect={false}
          keyboardAppearance='dark'
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          className={`min-h-12 min-w-0 rounded-lg border bg-field px-3 py-2 text-[1rem] text-ink ${border} ${className}`}
          {...props}
        />
        {children}
      </View>
      {error && (
        <Caption tone='dangerPale' role='alert'>
          {error}
        </Caption>
      )}
    </View>
  )
}
