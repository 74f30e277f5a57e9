import { memo } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useMemoizedSelector } from '../../hooks/useMemoizedSelector'
import { useText } from '../../hooks/useText'
import { figuresFor } from '../../localization/instruction'
import AppText from '../AppText'
import Caption from '../Caption'

function Figure({ reading, selectFigures, name, otherwise = '–', tone }) {
  const text = useStore(reading, (state) => selectFigures(state)?.[name])
  return (
    <AppText testID={name} size='figure' tone={tone} className='text-center'>
      {text ?? otherwise}
    </AppText>
  )
}

/** The live figures. Each follows the reading itself, and renders only when its text changes. */
function Readout({ reading, targetText }) {
  const { t, format } = useText()
  const selectFigures = useMemoizedSelector(
    ({ measurement }) => measurement && figuresFor(measurement, format)
  )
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
          <Figure reading={reading} selectFigures={selectFigures} {...figure} />
        </View>
      ))}
    </View>
  )
}

export default memo(Readout)
