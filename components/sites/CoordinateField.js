import { useText } from '../../hooks/useText'
import { isSouthOrWest, withHemisphere } from '../../utils/coordinates'
import Choice from '../Choice'
import Field from '../Field'

const BEARINGS = { latitude: [0, 180], longitude: [90, 270] }

/** A phone's number pad may have no minus, so the switch writes it. */
export default function CoordinateField({ axis, ...props }) {
  const { t, format } = useText()
  const options = BEARINGS[axis].map((deg) => ({
    value: deg >= 180,
    text: format.point(deg),
    label: format.pointName(deg),
  }))
  return (
    <Field label={t(`form.${axis}`)} inputMode='decimal' {...props}>
      <Choice
        label={options.map(({ label }) => label).join(' / ')}
        options={options}
        value={isSouthOrWest(props.value)}
        onChange={(southOrWest) => props.onChange(withHemisphere(props.value, southOrWest))}
      />
    </Field>
  )
}
