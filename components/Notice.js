import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'
import Spinner from './Spinner'

const KINDS = {
  info: { background: 'bg-card', tone: 'muted', icon: 'information-circle' },
  busy: { background: 'bg-card' },
  done: { background: 'bg-goDeep', tone: 'ink', icon: 'checkmark-circle' },
  caution: { background: 'bg-cautionDeep', tone: 'caution', icon: 'warning' },
  error: { background: 'bg-dangerDeep', tone: 'dangerPale', icon: 'alert-circle' },
}

/** A message with an optional `hint`. The `action` button wraps below it when it needs the width. */
export default function Notice({ kind = 'info', text, hint, action, children }) {
  const { background, tone, icon } = KINDS[kind]
  return (
    <View className={`gap-2 rounded-lg px-3 py-2 ${background}`}>
      <View className='flex-row flex-wrap items-center gap-2'>
        <View className='grow-[100] basis-36 flex-row items-center gap-2'>
          {icon ? <Icon name={icon} tone={tone} size={20} /> : <Spinner />}
          <View className='flex-1' aria-live='polite'>
            <AppText size='small' className='font-semibold'>
              {text}
            </AppText>
            {hint && <AppText size='small'>{hint}</AppText>}
          </View>
        </View>
        {action && <View className='max-w-full grow'>{action}</View>}
      </View>
      {children}
    </View>
  )
}
