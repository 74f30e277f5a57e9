import { ScrollView } from 'react-native'
import AppText from '../components/AppText'
import Button from '../components/Button'
import Surface from '../components/Surface'
import { useBusy } from '../hooks/useBusy'
import { SECTIONS } from './controls'
import PhoneClock from './PhoneClock'
import PhoneControl from './PhoneControl'
import PhoneOutput from './PhoneOutput'

export default function PhonePanel({ phone, clock, onLoadSamples, style }) {
  const [loadSamples, loading] = useBusy(onLoadSamples)
  return (
    <ScrollView
      role='complementary'
      aria-label='Simulated phone'
      style={style}
      contentContainerClassName='gap-2 p-4'
    >
      <AppText size='title'>Simulated phone</AppText>
      <Button label='Load sample sites' busy={loading} onPress={loadSamples} />
      {Object.entries(SECTIONS).map(([title, controls]) => (
        <Surface key={title} title={title}>
          {controls.map((control) => (
            <PhoneControl key={control.name} phone={phone} {...control} />
          ))}
        </Surface>
      ))}
      <PhoneClock phone={phone} clock={clock} />
      <PhoneOutput phone={phone} />
    </ScrollView>
  )
}
