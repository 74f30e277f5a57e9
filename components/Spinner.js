import { ActivityIndicator } from 'react-native'
import colors from './colors.json'

/** Always stands beside words that say what is being waited for. */
export default function Spinner({ tone = 'go', size }) {
  return <ActivityIndicator color={colors[tone]} size={size} aria-hidden />
}
