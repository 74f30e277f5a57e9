import Icon from './Icon'

export default function CheckMark({ checked }) {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      tone={checked ? 'go' : 'muted'}
      size={26}
    />
  )
}
