import { useCallback, useDeferredValue, useMemo, useState } from 'react'
import { createStore } from 'zustand/vanilla'
import Button from '../components/Button'
import Deferred from '../components/Deferred'
import SliderField from '../components/SliderField'
import ClimateStatus from '../components/roof/ClimateStatus'
import RoofAnswer from '../components/roof/RoofAnswer'
import RoofDetails from '../components/roof/RoofDetails'
import YieldChart from '../components/roof/YieldChart'
import Screen from '../components/Screen'
import StaleBadge from '../components/StaleBadge'
import withRecord from '../components/withRecord'
import { useApp } from '../hooks/useApp'
import { useClimateFetch } from '../hooks/useClimateFetch'
import { useDraft } from '../hooks/useDraft'
import { useSetTarget } from '../hooks/useSetTarget'
import { useSiteYield } from '../hooks/useSiteYield'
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
  useClimateFetch(site.id)

  const saveRoof = useCallback((plane) => sites.setRoof(site.id, plane), [sites, site.id])
  const [draft, changeRoof] = useDraft(record.plan.roof, saveRoof)
  const roof = useMemo(() => draft ?? roofOf(record), [draft, record])
  const deferredRoof = useDeferredValue(roof)
  const [dragStore] = useState(() => createStore(() => ({ plane: null })))
  const target = targetOf(record)
  const isTarget = target !== null && samePlane(target, roof)

  return (
    <Screen
      title={t('roof.title')}
      subtitle={site.name}
      pinned={
        siteYield ? (
          <RoofAnswer siteYield={siteYield} roof={roof} dragStore={dragStore} />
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
      {siteYield && (
        <YieldChart siteYield={siteYield} roof={roof} dragStore={dragStore} onChange={changeRoof} />
      )}
      <Deferred>
        <SliderField
          label={t('roof.tilt')}
          note={t('roof.pitchNote')}
          format={format}
          limits={{ min: 0, max: 90 }}
          value={roof.tiltDeg}
          parse={parseTilt}
          onChange={(tiltDeg) => changeRoof({ ...roof, tiltDeg })}
        />
        <SliderField
          label={t('roof.direction')}
          note={format.pointName(roof.azimuthDeg)}
          format={format}
          limits={{ min: 0, max: 359 }}
          value={roof.azimuthDeg}
          parse={(text) => parseBearing(text, format.points())}
          onChange={(azimuthDeg) => changeRoof({ ...roof, azimuthDeg })}
        />
        <RoofDetails
          record={record}
          siteYield={siteYield}
          roof={deferredRoof}
          onChange={changeRoof}
        />
      </Deferred>
    </Screen>
  )
}

export default withRecord(MyRoofScreen)
