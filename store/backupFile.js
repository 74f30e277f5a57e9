import * as v from 'valibot'
import { Failure } from '../utils/failure'
import { BYTES_PER_MB, MAX_BACKUP_MB } from '../utils/limits'
import { readJson } from '../utils/schemas'
import { FORMAT_VERSION, Logs, Settings, siteParts, Time } from './format'

const APP = 'Noonmark'

const allDiffer = (ids) => new Set(ids).size === ids.length

const Entry = v.pipe(
  v.object({ ...siteParts, logs: Logs }),
  v.check(({ site, result }) => !result || result.siteId === site.id),
  v.check(({ site, logs }) => logs.every((log) => log.siteId === site.id)),
  v.check(({ logs }) => allDiffer(logs.map(({ id }) => id)))
)

const Backup = v.object({
  version: v.literal(FORMAT_VERSION),
  createdAt: Time,
  settings: Settings,
  sites: v.pipe(
    v.array(Entry),
    v.check((entries) => allDiffer(entries.map(({ site }) => site.id)))
  ),
})

export const writeBackup = (contents) =>
  JSON.stringify({ app: APP, version: FORMAT_VERSION, ...contents })

/** Checks the whole file. Gives its contents, or throws the Failure that says why not. */
export function readBackup(bytes) {
  if (bytes.length > MAX_BACKUP_MB * BYTES_PER_MB) {
    throw new Failure('fileTooLarge', { max: MAX_BACKUP_MB })
  }
  const text = new TextDecoder().decode(bytes)
  const file = readJson(v.looseObject({ app: v.literal(APP) }), text)
  if (!file) throw new Failure(text.slice(0, 40).includes(`"${APP}"`) ? 'backupCut' : 'notBackup')
  if (file.version > FORMAT_VERSION) throw new Failure('backupNewer')

  const { success, output, issues } = v.safeParse(Backup, file, { abortEarly: true })
  if (!success) throw new Failure('backupDamaged', { place: v.getDotPath(issues[0]) })
  return output
}
