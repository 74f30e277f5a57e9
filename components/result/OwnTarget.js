import { useState } from 'react'
import { View } from 'react-native'
import { useSetTarget } from '../../hooks/useSetTarget'
import { useText } from '../../hooks/useText'
import { ruleOfThumb } from '../../solar/geography'
import { parseBearing, parseTilt } from '../../utils/numbers'
import Button from '../Button'
import Field from '../Field'
import Fold from '../Fold'
import LinkRow from '../LinkRow'

/** Something to align to at a site with no result: a rule of thumb, or a typed plane. */
export default function OwnTarget({ site }) {
  const { t, format } = useText()
  const setTarget = useSetTarget(site.id)
  const [tiltText, setTiltText] = useState('')
  const [bearingText, setBearingText] = useState('')
  const [checked, setChecked] = useState(false)
  const thumb = ruleOfThumb(site.latitude)
  const tilt = parseTilt(tiltText)
  const bearing = parseBearing(bearingText, format.points())
  const errorOf = (parsed) => checked && parsed.error && format.problem(parsed)

  function submit() {
    setChecked(true)
    if (!tilt.error && !bearing.error)
      setTarget({ tiltDeg: tilt.value, azimuthDeg: bearing.value }, 'typed')
  }

  return (
    <>
      <LinkRow
        icon='thumbs-up-outline'
        label={t('target.takeThumb')}
        detail={t('target.thumbDetail', { plane: format.plane(thumb) })}
        end={null}
        onPress={() => setTarget(thumb, 'thumb')}
      />
      <Fold icon='keypad-outline' label={t('target.type')}>
        <View className='flex-row gap-2'>
          <View className='flex-1'>
            <Field
              label={t('roof.tilt')}
              keyboardType='numbers-and-punctuation'
              value={tiltText}
              onChange={setTiltText}
              error={errorOf(tilt)}
            />
          </View>
          <View className='flex-1'>
            <Field
              label={t('roof.direction')}
              keyboardType='numbers-and-punctuation'
              value={bearingText}
              onChange={setBearingText}
              error={errorOf(bearing)}
            />
          </View>
        </View>
        <Button label={t('target.use')} onPress={submit} />
      </Fold>
    </>
  )
}
