import { useState } from 'react'
import AppText from '../components/AppText'
import Button from '../components/Button'
import DiscardGuard from '../components/DiscardGuard'
import Field from '../components/Field'
import Screen from '../components/Screen'
import ImportPreview from '../components/sites/ImportPreview'
import TableProblem from '../components/sites/TableProblem'
import { useBusy } from '../hooks/useBusy'
import { usePastedTable } from '../hooks/usePastedTable'
import { usePickFile } from '../hooks/usePickFile'
import { useText } from '../hooks/useText'
import { MAX_TABLE_MB } from '../utils/limits'
import { parseSiteTable } from '../utils/siteTable'

export default function ImportScreen() {
  const { t } = useText()
  const pickFile = usePickFile(MAX_TABLE_MB)
  const [pasted, setPasted] = useState('')
  const getPastedTable = usePastedTable(pasted)
  const [table, setTable] = useState(null)
  const refusal = table?.sites.length === 0 && table.problems.length === 1 && table.problems[0]

  const [chooseFile, choosing] = useBusy(() =>
    pickFile().then(
      (bytes) => bytes && setTable(parseSiteTable(bytes)),
      ({ reason, details }) => setTable({ sites: [], problems: [{ error: reason, ...details }] })
    )
  )

  return (
    <>
      <DiscardGuard active={pasted !== ''} />
      {table && !refusal ? (
        <ImportPreview table={table} onBack={() => setTable(null)} />
      ) : (
        <Screen
          title={t('import.title')}
          pinned={refusal && <TableProblem problem={refusal} />}
          footer={
            pasted !== '' && (
              <Button
                kind='main'
                label={t('import.preview')}
                onPress={() => setTable(getPastedTable())}
              />
            )
          }
        >
          <AppText tone='muted'>{t('import.intro')}</AppText>
          <Button
            kind={pasted === '' ? 'main' : 'plain'}
            icon='document-outline'
            className='my-2'
            label={t('import.choose')}
            busy={choosing}
            onPress={chooseFile}
          />
          <Field
            multiline
            label={t('import.paste')}
            placeholder={t('import.example')}
            autoCapitalize='none'
            textAlignVertical='top'
            className='h-40 flex-1'
            value={pasted}
            onChange={setPasted}
          />
        </Screen>
      )}
    </>
  )
}
