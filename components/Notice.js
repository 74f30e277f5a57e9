import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'
import Spinner from './Spinner'

const KINDS = {
  info: { ground: 'bg-card', tone: 'muted', icon: 'information-circle' },
  busy: { ground: 'bg-card' },
  done: { ground: 'bg-goDeep', tone: 'ink', icon: 'checkmark-circle' },
  caution: { ground: 'bg-cautionDeep', tone: 'caution', icon: 'warning' },
  error: { ground: 'bg-dangerDeep', tone: 'dangerPale', icon: 'alert-circle' },
}

/** A message, with a `hint` beneath it, an `action` beside it, or buttons as its children. */
export default function Notice({ kind = 'info', text, hint, action, children }) {
  const { ground, tone, icon } = KINDS[kind]
  return (
    <View className={`gap-2 rounded-lg px-3 py-2 ${ground}`}>
      <View className='flex-row items-center gap-2'>
        {icon ? <Icon name={icon} tone={tone} size={20} /> : <Spinner />}
        <View className='flex-1' aria-live='polite'>
          <AppText size='small' className='font-semibold'>
            {text}
          </AppText>
          {hint && <AppText size='small'>{hint}</AppText>}
        </View>
        {action && <View className='max-w-[45%]'>{action}</View>}
      </View>
      {children}
    </View>
  )
}
