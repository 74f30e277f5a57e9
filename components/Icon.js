import Ionicons from '@expo/vector-icons/Ionicons'
import { memo } from 'react'
import colors from './colors.json'

function Icon({ name, tone = 'ink', size = 22 }) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />
}

export default memo(Icon)
