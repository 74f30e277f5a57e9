import { memo } from 'react'
import Field from '../Field'

/** Connects `as` to one field of useSiteForm. Memoized, so a keystroke renders only its own field. */
function FormControl({ as: Control = Field, name, handlers, ...props }) {
  return (
    <Control
      ref={(input) => handlers.registerInput(name, input)}
      onChange={(text) => handlers.changeField(name, text)}
      onBlur={() => handlers.blurField(name)}
      {...props}
    />
  )
}

export default memo(FormControl)
