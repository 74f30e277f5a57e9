import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useApp } from '../../hooks/useApp'
import { useSetTarget } from '../../hooks/useSetTarget'
import { useText } from '../../hooks/useText'
import { planSeasons, seasonIn } from '../../solar/seasons'
import AppText from '../AppText'
import Button from '../Button'
import Caption from '../Caption'
import Choice from '../Choice'
import FactRow from '../FactRow'

export default function Seasons({ siteId, siteYield, azimuthDeg }) {
  const { clock } = useApp().services
  const { t, format } = useText()
  const setTarget = useSetTarget(siteId)
  const [chosen, setChosen] = useState(2)
  const { schedules, offGrid } = useMemo(
    () => planSeasons((tiltDeg) => siteYield.monthlyKwh({ tiltDeg, azimuthDeg })),
    [siteYield, azimuthDeg]
  )
  const { seasons, gainKwh, gainPct } = schedules.find(({ changes }) => changes === chosen)
  const current = seasonIn(seasons, new Date(clock.now()).getMonth())
  const monthsOf = ({ fromMonth, toMonth }) =>
    [...new Set([fromMonth, toMonth])].map(format.month).join(' – ')

  return (
    <>
      <Choice
        captioned
        label={t('seasons.changes')}
        options={schedules.map(({ changes }) => ({ value: changes, text: String(changes) }))}
        value={chosen}
        onChange={setChosen}
      />
      <View accessible>
        <AppText
          size='figure'
          tone='sun'
        >{`+${format.kwh(gainKwh)} · +${format.percent(gainPct, 1)}`}</AppText>
        <Caption>{t('seasons.gain', { bearing: format.bearing(azimuthDeg) })}</Caption>
      </View>
      <View className='gap-1'>
        {seasons.map((season) => (
          <FactRow
            key={season.fromMonth}
            label={
              season === current ? t('seasons.now', { months: monthsOf(season) }) : monthsOf(season)
            }
            value={format.degrees(season.tiltDeg)}
            tone={season === current ? 'go' : undefined}
          />
        ))}
      </View>
      <Button
        label={t('seasons.use', { tilt: format.degrees(current.tiltDeg) })}
        onPress={() => setTarget({ tiltDeg: current.tiltDeg, azimuthDeg }, 'season')}
      />
      <Caption>
        {offGrid
          ? t('seasons.offGrid', {
              tilt: format.degrees(offGrid.tiltDeg),
              kwh: format.kwh(offGrid.kwh),
              month: format.month(offGrid.month),
            })
          : t('seasons.darkMonth')}
      </Caption>
    </>
  )
}
