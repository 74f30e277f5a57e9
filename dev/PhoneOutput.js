import { useStore } from 'zustand'
import Surface from '../components/Surface'
import FactRow from '../components/FactRow'

export default function PhoneOutput({ phone }) {
  const { listeners, awake, ticks, writes } = useStore(phone.output)
  return (
    <Surface title='What the app is doing'>
      <FactRow label='Sensors running' value={listeners} />
      <FactRow label='Screen kept awake' value={awake > 0 ? 'yes' : 'no'} />
      <FactRow label='Haptic ticks' value={ticks} />
      <FactRow label='Writes to storage' value={writes} />
    </Surface>
  )
}
