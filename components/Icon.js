import Ionicons from '@expo/vector-icons/Ionicons'
import colors from './colors.json'

export default function Icon({ name, tone = 'ink', size = 22 }) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />
}
