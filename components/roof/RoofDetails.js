import { memo } from 'react'
import { useScreenLink } from '../../hooks/useScreenLink'
import { useText } from '../../hooks/useText'
import Fold from '../Fold'
import LinkRow from '../LinkRow'
import TargetNotice from '../TargetNotice'
import Frame from './Frame'
import MonthsCard from './MonthsCard'
import Seasons from './Seasons'

/** Everything beneath the controls. `siteYield` is null while there is no climate. */
function RoofDetails({ record, siteYield, roof, onChange }) {
  const { t, format } = useText()
  const { id: siteId, latitude } = record.site
  const measureLink = useScreenLink('MeasureRoof', { siteId })
  const { azimuthDeg } = roof
  const tiltDeg = siteYield?.bestTiltFor(azimuthDeg)
  return (
    <>
      {siteYield && (
        <LinkRow
          icon='trending-up'
          label={t('roof.bestTilt')}
          detail={`${format.degrees(tiltDeg)} · ${t('roof.ofBest', { percent: format.percent(siteYield.estimate({ tiltDeg, azimuthDeg }).percentOfBest) })}`}
          onPress={() => onChange({ tiltDeg, azimuthDeg })}
        />
      )}
      <LinkRow icon='phone-portrait-outline' label={t('measure.title')} {...measureLink} />
      <TargetNotice record={record} />
      {siteYield && <MonthsCard siteYield={siteYield} roof={roof} />}
      {siteYield && (
        <Fold icon='calendar-outline' label={t('seasons.title')} detail={t('seasons.detail')}>
          <Seasons siteId={siteId} siteYield={siteYield} azimuthDeg={azimuthDeg} />
        </Fold>
      )}
      <Fold icon='construct-outline' label={t('frame.title')} detail={t('frame.detail')}>
        <Frame roof={roof} latitude={latitude} />
      </Fold>
      {record.plan.roof && (
        <LinkRow
          icon='close-circle-outline'
          label={t('roof.forget')}
          end={null}
          onPress={() => onChange(null)}
        />
      )}
    </>
  )
}

export default memo(RoofDetails)
