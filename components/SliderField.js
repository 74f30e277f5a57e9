import { useState } from 'react'
import DegreeSlider from './DegreeSlider'
import Field from './Field'

/** A number that can be typed or slid. What was typed shows for as long as it is about this value. */
export default function SliderField({ label, note, limits, value, parse, format, onChange }) {
  const [typed, setTyped] = useState(null)
  const current = typed?.value === value ? typed : null

  function type(text) {
    const parsed = parse(text)
    setTyped({ text, value, ...parsed })
    if (!parsed.error) onChange(parsed.value)
  }

  const wrong = current?.error && current.error !== 'empty'
  return (
    <Field
      label={label}
      note={note}
      className='w-[5rem]'
      keyboardType='numbers-and-punctuation'
      selectTextOnFocus
      value={current?.text ?? format.brief(value)}
      error={wrong && format.problem(current)}
      onChange={type}
      onBlur={() => wrong || setTyped(null)}
    >
      <DegreeSlider label={label} {...limits} value={value} onChange={onChange} />
    </Field>
  )
}
