import { useRef, useState } from 'react'
import { findPosition } from '../store/position'
import { roundTo } from '../utils/math'
import { formTextsOf, isCoordinate, readForm, setFieldText, splitPair } from '../utils/siteForm'
import { useApp } from './useApp'

/** State of the site form: field texts, validation errors and the "Use my location" request. */
export function useSiteForm(initialSite) {
  const { services, format } = useApp()
  const [decimalMark] = useState(format.decimalMark)
  const [initialTexts] = useState(() => ({
    name: '',
    latitude: '',
    longitude: '',
    ...formTextsOf(initialSite, decimalMark),
  }))
  const [{ texts, touched }, setForm] = useState({ texts: initialTexts, touched: {} })
  const [gps, setGps] = useState({})
  const gpsRequestId = useRef(0)
  const inputs = useRef({})
  const { fields, problems } = readForm(splitPair(texts, decimalMark), decimalMark)

  // The handlers read the state only through updaters, which keeps them stable across renders.
  const updateForm = (getChanges) => setForm((form) => ({ ...form, ...getChanges(form) }))

  const handlers = {
    registerInput(name, input) {
      inputs.current[name] = input
    },

    changeField(name, text) {
      updateForm((form) => ({ texts: setFieldText(form.texts, name, text, decimalMark) }))
      if (!isCoordinate(name)) return
      // Invalidates a pending GPS request, so that a late fix cannot overwrite the typed text.
      gpsRequestId.current++
      // A failure notice stays, since removing it would move the field that is being edited.
      setGps(({ failure }) => ({ failure }))
    },

    blurField(name) {
      updateForm((form) => {
        const splitTexts = splitPair(form.texts, decimalMark)
        const isEmpty = readForm(splitTexts, decimalMark).problems[name]?.error === 'empty'
        return {
          texts: splitTexts,
          touched: isEmpty ? form.touched : { ...form.touched, [name]: true },
        }
      })
    },
  }

  async function requestPosition() {
    const requestId = ++gpsRequestId.current
    setGps({ busy: true })
    try {
      const { latitude, longitude, accuracy } = await findPosition(services)
      if (gpsRequestId.current !== requestId) return
      const position = { latitude: roundTo(latitude, 6), longitude: roundTo(longitude, 6) }
      updateForm((form) => ({
        texts: { ...form.texts, ...formTextsOf(position, decimalMark), locationSource: 'gps' },
      }))
      setGps({ accuracyM: accuracy })
    } catch (failure) {
      if (gpsRequestId.current === requestId) setGps({ failure })
    }
  }

  return {
    gps,
    requestPosition,
    isChanged: Object.keys(texts).some((name) => texts[name] !== initialTexts[name]),

    /** Returns the props of a FormControl. */
    getFieldProps: (name) => ({
      name,
      handlers,
      value: texts[name],
      error: (touched.all || touched[name]) && problems[name] && format.problem(problems[name]),
    }),

    /** Returns the parsed fields, or null after showing the validation errors. */
    validateFields() {
      const [firstInvalidName] = Object.keys(problems)
      if (!firstInvalidName) return fields
      updateForm(() => ({ touched: { all: true } }))
      // Focusing scrolls the field out from behind the keyboard.
      inputs.current[firstInvalidName]?.focus()
      return null
    },
  }
}
