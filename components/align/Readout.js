import { memo } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useText } from '../../hooks/useText'
import { figuresFor } from '../../localization/instruction'
import AppText from '../AppText'
import Caption from '../Caption'

function Figure({ reading, name, otherwise = '–', tone }) {
  const { format } = useText()
  const text = useStore(
    reading,
    ({ measurement }) => measurement && figuresFor(measurement, format)[name]
  )
  return (
    <AppText testID={name} size='figure' tone={tone} className='text-center'>
      {text ?? otherwise}
    </AppText>
  )
}

/** The live figures. Each follows the reading itself, and renders only when its text changes. */
function Readout({ reading, targetText }) {
  const { t } = useText()
  const columns = [
    { name: 'measured', className: 'min-w-28 grow' },
    { name: 'target', className: 'min-w-28 grow', otherwise: targetText, tone: 'sun' },
    { name: 'difference', className: 'min-w-20 grow' },
  ]
  return (
    <View className='flex-row flex-wrap'>
      {columns.map(({ className, ...figure }) => (
        <View key={figure.name} accessible className={`items-center ${className}`}>
          <Caption>{t(`align.${figure.name}`)}</Caption>
          <Figure reading={reading} {...figure} />
        </View>
      ))}
    </View>
  )
}

export default memo(Readout)
