import { useCallback } from 'react'
import { View } from 'react-native'
import { useApp } from '../../hooks/useApp'
import { useDraft } from '../../hooks/useDraft'
import { useSetting } from '../../hooks/useStored'
import { useText } from '../../hooks/useText'
import { clamp } from '../../utils/math'
import DegreeSlider from '../DegreeSlider'
import FactRow from '../FactRow'
import IconControl from '../IconControl'

export default function ToleranceSetting({ name, label, limits }) {
  const { settings } = useApp()
  const { t, format } = useText()
  const save = useCallback((value) => settings.set(name, value), [settings, name])
  const [value, change] = useDraft(useSetting(name), save)
  const { min, max, step } = limits
  const nudge = (steps) => () => change(clamp(value + steps * step, min, max))
  return (
    <View>
      <FactRow label={label} value={format.degrees(value)} />
      <View className='flex-row items-center'>
        <IconControl
          icon='remove'
          label={t('settings.decrease', { label })}
          disabled={value <= min}
          onPress={nudge(-1)}
        />
        <DegreeSlider label={label} {...limits} value={value} onChange={change} />
        <IconControl
          icon='add'
          label={t('settings.increase', { label })}
          disabled={value >= max}
          onPress={nudge(1)}
        />
      </View>
    </View>
  )
}
