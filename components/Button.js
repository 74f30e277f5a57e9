import { memo } from 'react'
import AppText from './AppText'
import Icon from './Icon'
import Spinner from './Spinner'
import Touchable from './Touchable'

const KINDS = {
  main: { ground: 'bg-go', tone: 'screen' },
  plain: { ground: 'bg-field', tone: 'ink' },
  quiet: { ground: 'bg-transparent', tone: 'go' },
  danger: { ground: 'bg-danger', tone: 'ink' },
  disabled: { ground: 'bg-field opacity-50', tone: 'muted' },
}

function Button({ label, icon, kind = 'plain', busy, className = '', ...props }) {
  const { ground, tone } = KINDS[props.disabled ? 'disabled' : kind]
  const height = kind === 'main' ? 'py-4' : 'py-2'
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-lg px-2.5 ${height} ${ground} ${className}`}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <AppText size='strong' tone={tone} className='shrink text-center'>
        {label}
      </AppText>
    </Touchable>
  )
}

export default memo(Button)
