import { memo } from 'react'
import { Text } from 'react-native'

const SIZES = {
  small: 'text-sm',
  body: 'text-base',
  strong: 'text-base font-semibold',
  title: 'text-lg font-bold',
  figure: 'text-2xl font-bold',
  large: 'text-3xl font-bold',
  answer: 'text-[2.75rem] leading-[3.25rem] font-bold',
  // No line height: on a phone, that of nested text would replace its parent's.
  suffix: 'text-[1.75rem] font-bold',
}

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  go: 'text-go',
  sun: 'text-sun',
  caution: 'text-caution',
  dangerPale: 'text-dangerPale',
  screen: 'text-screen',
}

const NUMERALS = ['figure', 'large', 'answer']

// Like the platforms' own display sizes, these scale less than body text does.
const NUMERAL_PROPS = { style: { fontVariant: ['tabular-nums'] }, maxFontSizeMultiplier: 1.5 }

function AppText({ size = 'body', tone = 'ink', className = '', ...props }) {
  const sizeProps = NUMERALS.includes(size) ? NUMERAL_PROPS : null
  return <Text className={`${SIZES[size]} ${TONES[tone]} ${className}`} {...sizeProps} {...props} />
}

export default memo(AppText)
