import { useStore } from 'zustand'
import Button from '../components/Button'
import Deferred from '../components/Deferred'
import EmptyState from '../components/EmptyState'
import Notice from '../components/Notice'
import CalculationFailure from '../components/result/CalculationFailure'
import OwnTarget from '../components/result/OwnTarget'
import ResultFigures from '../components/result/ResultFigures'
import SiteLinks from '../components/result/SiteLinks'
import Screen from '../components/Screen'
import Spinner from '../components/Spinner'
import StaleBadge from '../components/StaleBadge'
import TargetNotice from '../components/TargetNotice'
import withRecord from '../components/withRecord'
import Wrap from '../components/Wrap'
import { useApp } from '../hooks/useApp'
import { useClimateFetch } from '../hooks/useClimateFetch'
import { useScreenLink } from '../hooks/useScreenLink'
import { useText } from '../hooks/useText'
import { isFresh, NEARLY_FLAT_DEG } from '../solar/result'
import { bestOf, SAME_PLACE_KM, targetOf } from '../solar/target'

function SiteResultScreen({ record }) {
  const { results } = useApp()
  const { t, format } = useText()
  const { site, result } = record
  const { busy, failure } = useStore(results, (statuses) => statuses[site.id]) ?? {}
  const hasBest = bestOf(record) !== null
  const noTarget = targetOf(record) === null
  const editLink = useScreenLink('SiteForm', { siteId: site.id })
  const tiltLink = useScreenLink('TiltAlignment', { siteId: site.id })
  const directionLink = useScreenLink('DirectionAlignment', { siteId: site.id })
  const header = { title: site.name, subtitle: format.place(site) }
  useClimateFetch(site.id)

  if (busy && !result && noTarget) {
    return (
      <Screen
        {...header}
        footer={<Button icon='create-outline' label={t('result.edit')} {...editLink} />}
      >
        <EmptyState picture={<Spinner size='large' />} title={t('result.fetching')} />
      </Screen>
    )
  }

  return (
    <Screen
      {...header}
      footer={
        <Wrap>
          <Button kind='main' label={t('result.alignTilt')} disabled={noTarget} {...tiltLink} />
          <Button
            kind='main'
            label={t('result.alignDirection')}
            disabled={noTarget}
            {...directionLink}
          />
        </Wrap>
      }
    >
      {busy && <Notice kind='busy' text={t('result.fetching')} />}
      {failure && <CalculationFailure failure={failure} hasResult={result !== null} />}
      {!result && !busy && !failure && <Notice text={t('result.none')} />}
      {result && !isFresh(result) && <StaleBadge />}
      {result && !hasBest && (
        <Notice kind='caution' text={t('result.moved', { km: SAME_PLACE_KM })} />
      )}
      {result && <ResultFigures result={result} />}
      {result?.optimalTiltDeg < NEARLY_FLAT_DEG && <Notice text={t('result.nearlyFlat')} />}
      <TargetNotice record={record} />
      <Deferred>
        {!hasBest && !busy && <OwnTarget site={site} />}
        <Wrap>
          <Button
            icon='refresh'
            label={t(result || failure ? 'result.recalculate' : 'result.calculate')}
            disabled={busy}
            onPress={() => results.calculate(site.id)}
          />
          <Button icon='create-outline' label={t('result.edit')} {...editLink} />
        </Wrap>
        <SiteLinks record={record} />
      </Deferred>
    </Screen>
  )
}

export default withRecord(SiteResultScreen)
