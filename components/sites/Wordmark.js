import { Text } from 'react-native'

export default function Wordmark() {
  return (
    <Text
      role='heading'
      aria-level={1}
      allowFontScaling={false}
      className='pl-3 font-[Baumans] text-[30px] text-ink'
    >
      Noonmark
    </Text>
  )
}
