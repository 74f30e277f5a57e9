import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import Bar from '../components/Bar'
import Button from '../components/Button'
import Caption from '../components/Caption'
import Surface from '../components/Surface'
import FactRow from '../components/FactRow'
import DeferredList from '../components/DeferredList'
import Notice from '../components/Notice'
import Screen from '../components/Screen'
import { useApp } from '../hooks/useApp'
import { useRecords } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { isFresh } from '../solar/result'
import { CLIMATE_DOWNLOAD_MB } from '../store/climates'

export default function CalculateAllScreen({ navigation }) {
  const { batch, climates, services } = useApp()
  const { t, format } = useText()
  const records = useRecords()
  const { running, step, done, total, failures, backingOff } = useStore(batch)

  // A phone that falls asleep suspends the app and its requests.
  useEffect(() => (running ? services.system.keepAwake('batch') : undefined), [running, services])

  const calculated = records.filter(({ result }) => isFresh(result))
  const withoutClimate = useStore(
    climates,
    useShallow(() => calculated.filter(({ site }) => !climates.has(site)))
  )
  const missing = {
    results: records.filter(({ result }) => !isFresh(result)),
    climates: withoutClimate,
  }
  const ready = {
    results: calculated.length,
    climates: calculated.length - missing.climates.length,
  }
  const failed = missing[step]?.filter(({ site }) => failures[site.id]) ?? []
  const steps = Object.keys(missing).filter((name) => missing[name].length > 0)

  function renderStart(name, index) {
    const count = missing[name].length
    const megabytes = format.number(count * CLIMATE_DOWNLOAD_MB)
    const again = name === step && failed.length === count
    return (
      <Button
        key={name}
        kind={index === 0 ? 'main' : 'plain'}
        label={again ? t('retry') : t(`batch.start.${name}`, { count, megabytes })}
        onPress={() =>
          batch.start(
            name,
            missing[name].map(({ site }) => site.id)
          )
        }
      />
    )
  }

  function renderFooter() {
    if (running) return <Button label={t('cancel')} onPress={batch.cancel} />
    return steps.length > 0 ? (
      steps.map(renderStart)
    ) : (
      <Button kind='main' label={t('done')} onPress={() => navigation.goBack()} />
    )
  }

  return (
    <Screen list title={t('batch.title')} footer={renderFooter()}>
      <DeferredList
        data={failed}
        keyExtractor={({ site }) => site.id}
        header={
          <>
            {Object.entries(ready).map(([name, count]) => (
              <Surface key={name}>
                <FactRow
                  tone='ink'
                  label={t(`batch.${name}`)}
                  value={t('batch.count', { done: count, total: records.length })}
                />
                <Bar label={t(`batch.${name}`)} share={count && count / records.length} />
                <Caption>
                  {t(`batch.about.${name}`, { megabytes: format.brief(CLIMATE_DOWNLOAD_MB) })}
                </Caption>
              </Surface>
            ))}
            {running && (
              <Notice
                kind='busy'
                text={t(backingOff ? 'batch.backingOff' : 'result.fetching')}
                hint={t('batch.count', { done, total })}
              />
            )}
            {!running && steps.length === 0 && <Notice kind='done' text={t('batch.ready')} />}
          </>
        }
        renderItem={({ item: { site } }) => (
          <Notice kind='error' text={site.name} hint={format.failure(failures[site.id])} />
        )}
      />
    </Screen>
  )
}
