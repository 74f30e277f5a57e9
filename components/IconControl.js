import { memo } from 'react'
import Icon from './Icon'
import Touchable from './Touchable'

function IconControl({ icon, tone, className = '', ...props }) {
  return (
    <Touchable className={`items-center justify-center rounded-lg ${className}`} {...props}>
      <Icon name={icon} tone={props.disabled ? 'edge' : tone} size={24} />
    </Touchable>
  )
}

export default memo(IconControl)
