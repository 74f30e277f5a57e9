import { useRef, useState } from 'react'
import { findPosition } from '../store/position'
import { roundTo } from '../utils/math'
import { formTextsOf, isCoordinate, readForm, splitPair } from '../utils/siteForm'
import { useApp } from './useApp'

const IDLE = {}

/** The texts of the site form, their problems, and "Use my location". `start` is what it opens on. */
export function useSiteForm(start) {
  const { services, format } = useApp()
  const mark = format.decimalMark()
  const [initial] = useState(() => ({
    name: '',
    latitude: '',
    longitude: '',
    ...formTextsOf(start, mark),
  }))
  const [texts, setTexts] = useState(initial)
  const [checked, setChecked] = useState({})
  const [gps, setGps] = useState(IDLE)
  const search = useRef(null)
  const inputs = useRef({})

  const update = (changes) => setTexts((current) => ({ ...current, ...changes }))
  const { fields, problems } = readForm(splitPair(texts, mark), mark)

  function change(name, text) {
    if (!isCoordinate(name)) return update({ [name]: text })
    // Typing ends the search, so a late fix cannot write over it.
    search.current = null
    setGps(IDLE)
    const typed = { ...texts, [name]: text, locationSource: 'manual' }
    // A pair that is typed key by key is left whole until the field is left.
    const oneKey = Math.abs(text.length - texts[name].length) === 1
    setTexts(oneKey ? typed : splitPair(typed, mark))
  }

  async function locate() {
    const mine = (search.current = {})
    setGps({ busy: true })
    try {
      const { latitude, longitude, accuracy } = await findPosition(services)
      if (search.current !== mine) return
      const place = { latitude: roundTo(latitude, 6), longitude: roundTo(longitude, 6) }
      update({ ...formTextsOf(place, mark), locationSource: 'gps' })
      setGps({ accuracyM: accuracy })
    } catch (failure) {
      if (search.current === mine) setGps({ failure })
    }
  }

  return {
    gps,
    locate,
    isChanged: Object.keys(texts).some((name) => texts[name] !== initial[name]),

    propsOf: (name) => ({
      ref: (input) => void (inputs.current[name] = input),
      value: texts[name],
      onChange: (text) => change(name, text),
      error: (checked.all || checked[name]) && problems[name] && format.problem(problems[name]),
      onBlur() {
        setTexts((current) => splitPair(current, mark))
        if (problems[name]?.error !== 'empty') setChecked((names) => ({ ...names, [name]: true }))
      },
    }),

    /** The site's fields, or null after showing what is wrong with them. */
    submit() {
      setChecked({ all: true })
      const [firstWrong] = Object.keys(problems)
      // Focus scrolls the field into view, should the keyboard be hiding it.
      inputs.current[firstWrong]?.focus()
      return firstWrong ? null : fields
    },
  }
}
