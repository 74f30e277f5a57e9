import { useRef, useState } from 'react'
import { findPosition } from '../store/position'
import { roundTo } from '../utils/math'
import { formTextsOf, isCoordinate, readForm, splitPair } from '../utils/siteForm'
import { useApp } from './useApp'

/** State of the site form: field texts, validation errors and the "Use my location" request. */
export function useSiteForm(initialSite) {
  const { services, format } = useApp()
  const decimalMark = format.decimalMark()
  const [initialTexts] = useState(() => ({
    name: '',
    latitude: '',
    longitude: '',
    ...formTextsOf(initialSite, decimalMark),
  }))
  const [texts, setTexts] = useState(initialTexts)
  const [touched, setTouched] = useState({})
  const [gps, setGps] = useState({})
  const gpsRequestId = useRef(0)
  const inputs = useRef({})

  const updateTexts = (changes) => setTexts((current) => ({ ...current, ...changes }))
  const { fields, problems } = readForm(splitPair(texts, decimalMark), decimalMark)

  function changeField(name, text) {
    if (!isCoordinate(name)) return updateTexts({ [name]: text })
    // Invalidates a pending GPS request, so that a late fix cannot overwrite the typed text.
    gpsRequestId.current++
    // A failure notice stays, since removing it would move the field that is being edited.
    setGps(({ failure }) => ({ failure }))
    const nextTexts = { ...texts, [name]: text, locationSource: 'manual' }
    // A pasted pair is split at once. One that is typed is split on blur.
    const isKeystroke = Math.abs(text.length - texts[name].length) === 1
    setTexts(isKeystroke ? nextTexts : splitPair(nextTexts, decimalMark))
  }

  async function requestPosition() {
    const requestId = ++gpsRequestId.current
    setGps({ busy: true })
    try {
      const { latitude, longitude, accuracy } = await findPosition(services)
      if (gpsRequestId.current !== requestId) return
      const position = { latitude: roundTo(latitude, 6), longitude: roundTo(longitude, 6) }
      updateTexts({ ...formTextsOf(position, decimalMark), locationSource: 'gps' })
      setGps({ accuracyM: accuracy })
    } catch (failure) {
      if (gpsRequestId.current === requestId) setGps({ failure })
    }
  }

  return {
    gps,
    requestPosition,
    isChanged: Object.keys(texts).some((name) => texts[name] !== initialTexts[name]),

    getFieldProps: (name) => ({
      ref: (input) => void (inputs.current[name] = input),
      value: texts[name],
      onChange: (text) => changeField(name, text),
      error: (touched.all || touched[name]) && problems[name] && format.problem(problems[name]),
      onBlur() {
        setTexts((current) => splitPair(current, decimalMark))
        if (problems[name]?.error !== 'empty') setTouched((names) => ({ ...names, [name]: true }))
      },
    }),

    /** Returns the parsed fields, or null after showing the validation errors. */
    validateFields() {
      setTouched({ all: true })
      const [firstInvalidName] = Object.keys(problems)
      // Focusing scrolls the field out from behind the keyboard.
      inputs.current[firstInvalidName]?.focus()
      return firstInvalidName ? null : fields
    },
  }
}
