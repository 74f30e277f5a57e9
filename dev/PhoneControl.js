import { useStore } from 'zustand'
import Choice from '../components/Choice'
import SliderField from '../components/SliderField'
import { parseNumber } from '../utils/numbers'

export default function PhoneControl({ phone, name, label, options, limits }) {
  const value = useStore(phone, (controls) => controls[name])
  const props = { label, value, onChange: (next) => phone.setState({ [name]: next }) }
  return options ? (
    <Choice captioned options={options} {...props} />
  ) : (
    <SliderField
      {...props}
      limits={limits}
      parse={(text) => parseNumber(text, limits)}
      format={{ brief: String, problem: () => `Use ${limits.min} to ${limits.max}` }}
    />
  )
}
