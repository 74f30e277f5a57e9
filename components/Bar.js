import { View } from 'react-native'

/** With a `label` it is a progress bar. Without one it only pictures a figure that stands beside it. */
export default function Bar({ share, label, className = '' }) {
  const percent = Math.round(share * 100)
  const spoken = label && {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  }
  return (
    <View className={`h-3 w-full overflow-hidden rounded-full bg-field ${className}`} {...spoken}>
      <View
        className={`h-3 rounded-full ${label ? 'bg-go' : 'bg-sun'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
