import { useCallback, useDeferredValue, useMemo } from 'react'
import Button from '../components/Button'
import SliderField from '../components/SliderField'
import ClimateStatus from '../components/roof/ClimateStatus'
import RoofAnswer from '../components/roof/RoofAnswer'
import RoofDetails from '../components/roof/RoofDetails'
import YieldChart from '../components/roof/YieldChart'
import Screen from '../components/Screen'
import StaleBadge from '../components/StaleBadge'
import withRecord from '../components/withRecord'
import { useApp } from '../hooks/useApp'
import { useDraft } from '../hooks/useDraft'
import { useSetTarget } from '../hooks/useSetTarget'
import { useClimateFetch, useSiteYield } from '../hooks/useSiteYield'
import { useText } from '../hooks/useText'
import { samePlane } from '../solar/angles'
import { isFresh } from '../solar/result'
import { roofOf, targetOf } from '../solar/target'
import { parseBearing, parseTilt } from '../utils/numbers'

function MyRoofScreen({ record }) {
  const { sites } = useApp()
  const { t, format } = useText()
  const { site, result } = record
  const setTarget = useSetTarget(site.id)
  const siteYield = useSiteYield(record)
  useClimateFetch(record)

  const save = useCallback((plane) => sites.setRoof(site.id, plane), [sites, site.id])
  const [draft, change] = useDraft(record.plan.roof, save)
  const roof = useMemo(() => draft ?? roofOf(record), [draft, record])
  const settledRoof = useDeferredValue(roof)
  const target = targetOf(record)
  const isTarget = target !== null && samePlane(target, roof)

  return (
    <Screen
      title={t('roof.title')}
      subtitle={site.name}
      pinned={
        siteYield ? (
          <RoofAnswer siteYield={siteYield} roof={roof} />
        ) : (
          <ClimateStatus record={record} />
        )
      }
      footer={
        <Button
          kind='main'
          label={t(isTarget ? 'target.inUse' : 'target.use')}
          disabled={isTarget}
          onPress={() => setTarget(roof, 'roof')}
        />
      }
    >
      {siteYield && !isFresh(result) && <StaleBadge />}
      {siteYield && <YieldChart siteYield={siteYield} roof={roof} onChange={change} />}
      <SliderField
        label={t('roof.tilt')}
        note={t('roof.pitchNote')}
        format={format}
        limits={{ min: 0, max: 90 }}
        value={roof.tiltDeg}
        parse={parseTilt}
        onChange={(tiltDeg) => change({ ...roof, tiltDeg })}
      />
      <SliderField
        label={t('roof.direction')}
        note={format.pointName(roof.azimuthDeg)}
        format={format}
        limits={{ min: 0, max: 359 }}
        value={roof.azimuthDeg}
        parse={(text) => parseBearing(text, format.points())}
        onChange={(azimuthDeg) => change({ ...roof, azimuthDeg })}
      />
      <RoofDetails record={record} siteYield={siteYield} roof={settledRoof} onChange={change} />
    </Screen>
  )
}

export default withRecord(MyRoofScreen)
