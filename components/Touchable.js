import { Pressable } from 'react-native'

/** Whatever can be tapped: it has a role and a label, is 48 dp or more, and shows the press. */
export default function Touchable({ label, role = 'button', className = '', ...props }) {
  if (!label) throw new Error('A control needs a label')
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      {...props}
    />
  )
}
