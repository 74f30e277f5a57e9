import { View } from 'react-native'
import { useStore } from 'zustand'
import Square from '../Square'
import Instruction from './Instruction'
import Readout from './Readout'
import YieldHere from './YieldHere'

/** What to do, the dial, and the figures. `renderDial` is given `{ reading, aligned, size }`. */
export default function InstrumentCard({
  record,
  reading,
  targetText,
  renderDial,
  minDialSize = 104,
  children,
}) {
  const aligned = useStore(reading, ({ loggable }) => loggable.length > 0)
  return (
    <View
      testID='instrument'
      className={`grow gap-1 rounded-lg border-2 bg-card p-1.5 ${aligned ? 'border-go' : 'border-card'}`}
    >
      <Instruction reading={reading} aligned={aligned} />
      <Square minSize={minDialSize}>{(size) => renderDial({ reading, aligned, size })}</Square>
      <View>
        <Readout reading={reading} targetText={targetText} />
        {children}
        <YieldHere record={record} reading={reading} />
      </View>
    </View>
  )
}
