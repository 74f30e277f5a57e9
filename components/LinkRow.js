import { memo } from 'react'
import { View } from 'react-native'
import AppText from './AppText'
import Caption from './Caption'
import Icon from './Icon'
import Spinner from './Spinner'
import Touchable from './Touchable'

function LinkRow({ icon, label, detail, tone, busy, end = 'chevron-forward', ...props }) {
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      className='flex-row items-center gap-3 rounded-lg bg-card px-4 py-3'
      {...props}
    >
      <Icon name={icon} tone={tone ?? 'muted'} />
      <View className='flex-1'>
        <AppText size='strong' tone={tone}>
          {label}
        </AppText>
        {detail && <Caption>{detail}</Caption>}
      </View>
      {busy ? <Spinner /> : end && <Icon name={end} tone='muted' size={18} />}
    </Touchable>
  )
}

export default memo(LinkRow)
