import { useState } from 'react'
import { useStore } from 'zustand'
import Caption from '../components/Caption'
import Surface from '../components/Surface'
import Field from '../components/Field'
import { sunAt } from '../solar/sun'
import { placeOf } from './standIns/phone'
import { shadowIn } from './standIns/pose'

export default function PhoneClock({ phone, clock }) {
  const controls = useStore(phone)
  const [text, setText] = useState('')
  const sun = sunAt(clock.now(), placeOf(controls))

  function type(typed) {
    setText(typed)
    const timeMs =
      /^\d{4}-\d\d-\d\d \d\d:\d\d$/.test(typed) && Date.parse(`${typed.replace(' ', 'T')}Z`)
    phone.setState({ clockShiftMs: timeMs ? timeMs - Date.now() : 0 })
  }

  return (
    <Surface title='Clock'>
      <Field
        label='Set the time (UTC)'
        placeholder='2027-06-21 09:00'
        value={text}
        onChange={type}
      />
      <Caption>
        {sun.heightDeg > 0
          ? `The sun is ${sun.heightDeg.toFixed(0)}° high. A plumb line’s shadow falls ${shadowIn(controls, sun).toFixed(0)}° clockwise from the top of the screen.`
          : 'The sun is down.'}
      </Caption>
    </Surface>
  )
}
