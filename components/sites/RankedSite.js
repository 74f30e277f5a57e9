import { memo } from 'react'
import { View } from 'react-native'
import { useScreenLink } from '../../hooks/useScreenLink'
import { useSiteYield } from '../../hooks/useSiteYield'
import { useText } from '../../hooks/useText'
import { planeOf } from '../../solar/result'
import AppText from '../AppText'
import Bar from '../Bar'
import Caption from '../Caption'
import StaleBadge from '../StaleBadge'
import Touchable from '../Touchable'

/** One site of a comparison. With no `figure` it is one that is not counted. */
function RankedSite({ record, figure, share }) {
  const { t, format } = useText()
  const { site, result, plan } = record
  const link = useScreenLink('SiteResult', { siteId: site.id })
  const siteYield = useSiteYield(record, Boolean(figure && plan.roof))

  const percent =
    plan.roof && siteYield && format.percent(siteYield.estimate(plan.roof).percentOfBest)
  const roof = plan.roof && (percent ? t('compare.roof', { percent }) : t('compare.roofUnknown'))
  const details = figure ? [format.plane(planeOf(result)), roof].filter(Boolean) : []
  const status = t(result ? 'result.stale' : 'result.none')

  return (
    <Touchable
      label={[site.name, figure ?? status, ...details].join(', ')}
      {...link}
      className='flex-row flex-wrap justify-between gap-x-3 rounded-lg bg-card px-4 py-3'
    >
      <AppText size='strong' className='shrink'>
        {site.name}
      </AppText>
      <AppText size='strong' tone={figure ? 'sun' : 'muted'}>
        {figure ?? t('compare.notCounted')}
      </AppText>
      {figure ? (
        <Bar share={share} className='my-1.5' />
      ) : (
        <View className='mt-1.5 w-full'>
          {result ? <StaleBadge /> : <Caption>{status}</Caption>}
        </View>
      )}
      {details.map((detail, index) => (
        <Caption key={index} className='shrink'>
          {detail}
        </Caption>
      ))}
    </Touchable>
  )
}

export default memo(RankedSite)
