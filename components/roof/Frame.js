import { useState } from 'react'
import { View } from 'react-native'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useSetting } from '../../hooks/useStored'
import { useText } from '../../hooks/useText'
import { frameFor } from '../../solar/frame'
import { LENGTH_UNITS, parseLength } from '../../utils/lengths'
import Caption from '../Caption'
import Choice from '../Choice'
import FactRow from '../FactRow'
import Field from '../Field'
import FrameSide from '../svg/FrameSide'

export default function Frame({ roof, latitude }) {
  const { settings, services } = useApp()
  const { t, format } = useText()
  const attempt = useAttempt()
  const [inUsa] = useState(() => services.system.locales()[0].regionCode === 'US')
  const system = useSetting('units') ?? (inUsa ? 'imperial' : 'metric')
  const { symbol, decimals, usual } = LENGTH_UNITS[system]
  const [text, setText] = useState(String(usual))
  const length = parseLength(text, system)
  const frame = length.value && frameFor(roof, length.value, latitude)
  const show = (value) => `${format.number(value, decimals)} ${symbol}`

  async function changeSystem(next) {
    if (!(await attempt(settings.set('units', next)))) return
    const converted = parseLength(`${length.value} ${symbol}`, next)
    if (converted.value) setText(format.number(converted.value, LENGTH_UNITS[next].decimals))
  }

  return (
    <>
      <Field
        label={t('frame.length')}
        inputMode='decimal'
        value={text}
        onChange={setText}
        error={length.error && format.problem(length)}
      >
        <Choice
          label={t('frame.units')}
          options={Object.entries(LENGTH_UNITS).map(([value, unit]) => ({
            value,
            text: unit.symbol,
          }))}
          value={system}
          onChange={changeSystem}
        />
      </Field>
      {frame && (
        <>
          <FrameSide
            label={t('frame.drawing')}
            tiltDeg={roof.tiltDeg}
            frame={frame}
            heightText={show(frame.height)}
            spacingText={show(frame.spacing)}
          />
          <View className='gap-1'>
            {['height', 'spacing', 'gap']
              .filter((name) => frame[name] !== null)
              .map((name) => (
                <FactRow key={name} label={t(`frame.${name}`)} value={show(frame[name])} />
              ))}
          </View>
          {frame.spacing === null ? (
            <Caption tone='caution'>{t('frame.sunTooLow')}</Caption>
          ) : (
            <Caption>{t('frame.basis')}</Caption>
          )}
        </>
      )}
    </>
  )
}
