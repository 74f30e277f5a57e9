import { useMemo, useState } from 'react'
import { View } from 'react-native'
import AppText from '../components/AppText'
import Button from '../components/Button'
import Caption from '../components/Caption'
import Choice from '../components/Choice'
import { useExportSites } from '../components/documents/useExports'
import IconControl from '../components/IconControl'
import DeferredList from '../components/DeferredList'
import Notice from '../components/Notice'
import Screen from '../components/Screen'
import RankedSite from '../components/sites/RankedSite'
import { useScreenLink } from '../hooks/useScreenLink'
import { useRecordsById } from '../hooks/useStored'
import { useText } from '../hooks/useText'
import { MEASURES, rankSites } from '../solar/ranking'

export default function CompareScreen({ route }) {
  const { t, format } = useText()
  const batchLink = useScreenLink('CalculateAll')
  const { siteIds } = route.params
  const recordsById = useRecordsById()
  const [measure, setMeasure] = useState('perKwp')

  const records = useMemo(
    () => siteIds.map((siteId) => recordsById.get(siteId)).filter(Boolean),
    [recordsById, siteIds]
  )
  const { ranked, uncounted, totalKwh, totalKwp } = useMemo(
    () => rankSites(records, measure),
    [records, measure]
  )
  const [exportSites] = useExportSites(records)
  const formatValue = measure === 'perKwp' ? format.kwhPerKwp : format.kwh

  return (
    <Screen
      list
      title={t('compare.title')}
      actions={
        <IconControl icon='share-outline' label={t('data.exportSites')} onPress={exportSites} />
      }
    >
      <DeferredList
        data={[...ranked, ...uncounted.map((record) => ({ record }))]}
        keyExtractor={({ record }) => record.site.id}
        header={
          <>
            {ranked.length > 0 && (
              <View accessible>
                <AppText size='large'>{t('result.aYear', { kwh: format.kwh(totalKwh) })}</AppText>
                <Caption>
                  {t('compare.total', { count: ranked.length, kwp: format.kwp(totalKwp) })}
                </Caption>
              </View>
            )}
            {uncounted.length > 0 && (
              <Notice
                kind='caution'
                text={t('compare.uncounted', { count: uncounted.length })}
                action={<Button label={t('batch.title')} {...batchLink} />}
              />
            )}
            {ranked.length > 0 && (
              <Choice
                label={t('compare.rankBy')}
                options={Object.keys(MEASURES).map((value) => ({
                  value,
                  text: t(`compare.${value}`),
                }))}
                value={measure}
                onChange={setMeasure}
              />
            )}
          </>
        }
        renderItem={({ item: { record, value } }) =>
          value === undefined ? (
            <RankedSite record={record} />
          ) : (
            <RankedSite
              record={record}
              figure={formatValue(value)}
              share={value && value / ranked[0].value}
            />
          )
        }
      />
    </Screen>
  )
}
