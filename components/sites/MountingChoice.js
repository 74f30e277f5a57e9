import { useText } from '../../hooks/useText'
import { MOUNTINGS } from '../../utils/siteFields'
import Choice from '../Choice'

export default function MountingChoice({ value, onChange }) {
  const { t } = useText()
  const options = MOUNTINGS.map((mounting) => ({
    value: mounting,
    text: t(`mounting.${mounting}`),
  }))
  return (
    <Choice
      captioned
      label={t('form.mounting')}
      options={options}
      value={value}
      onChange={onChange}
    />
  )
}
