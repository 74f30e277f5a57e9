import { Text } from 'react-native'

const SIZES = {
  small: 'text-sm',
  body: 'text-base',
  strong: 'text-base font-semibold',
  title: 'text-lg font-bold',
  figure: 'text-2xl font-bold',
  large: 'text-3xl font-bold',
  answer: 'text-[2.75rem] leading-[3.25rem] font-bold',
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
const TABULAR = { fontVariant: ['tabular-nums'] }

export default function AppText({ size = 'body', tone = 'ink', className = '', ...props }) {
  const style = NUMERALS.includes(size) ? TABULAR : undefined
  return <Text className={`${SIZES[size]} ${TONES[tone]} ${className}`} style={style} {...props} />
}
