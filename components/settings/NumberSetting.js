import { useState } from 'react'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useSetting } from '../../hooks/useStored'
import { plainDigits } from '../../utils/numbers'
import Field from '../Field'

/** Saves as it is typed. A refused "95" puts back the value from before, not the 9 on the way to it. */
export default function NumberSetting({ name, label, parse }) {
  const { settings, format } = useApp()
  const attempt = useAttempt()
  const value = useSetting(name)
  const [typed, setTyped] = useState(null)
  const mark = format.decimalMark()

  function type(text) {
    const parsed = parse(text, { mark })
    const before = typed?.before ?? value
    setTyped({ text, parsed, before })
    attempt(settings.set(name, parsed.value ?? before))
  }

  return (
    <Field
      label={label}
      inputMode='decimal'
      value={typed?.text ?? plainDigits(value, mark)}
      error={typed?.parsed.error && format.problem(typed.parsed)}
      onChange={type}
      onBlur={() => typed?.parsed.value === value && setTyped(null)}
    />
  )
}
