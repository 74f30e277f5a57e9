import * as fc from 'fast-check'
import { isFresh } from '../../solar/result'
import { readBackup } from '../../store/backupFile'
import { createStores } from '../../store/createStores'
import { Failure } from '../../utils/failure'
import { range } from '../../utils/math'
import { parseSiteText } from '../../utils/siteTable'
import { createDurabilityModel } from '../support/durabilityModel'
import { createFaultyStorage } from '../support/faultyStorage'
import { createPvcalcResponse, createTiltMeasurement } from '../support/fixtures'
import { createManualPvgis } from '../support/manualPvgis'
import { createMemoryStorage } from '../support/memoryStorage'
import { createTestServices } from '../support/testServices'

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCES ?? 400)

const waitForIdle = () => new Promise(setImmediate)

// The yield encodes the inputs, which shows the inputs that a stored result was computed from.
const encodeInputs = (latitude, peakPowerKw) => 12 * (latitude * 10 + peakPowerKw)

// The model identifies a site by its unique longitude, which is known before its id is.
const getSitePath = (site) => `/${site?.longitude}`

// A site's name is the number of its latest edit, so it also proves every earlier edit.
const listItems = (entries) =>
  entries.flatMap(({ site, result, logs }) => [
    getSitePath(site),
    ...range(Number(site.name) + 1).map((revision) => `${getSitePath(site)}/revision/${revision}`),
    ...(result ? [`${getSitePath(site)}/result`] : []),
    ...logs.map(({ row }) => `${getSitePath(site)}/log/${row}`),
  ])

async function trackOperation(model, type, paths, promise) {
  const operation = model.startOperation(type, paths)
  await promise
  operation.acknowledged = true
}

function addSites({ stores, model }, longitudes) {
  const rows = longitudes.map((longitude) => `0,45,${longitude}`)
  const { sites } = parseSiteText(['name,lat,lon', ...rows].join('\n'))
  return trackOperation(model, 'save', sites.map(getSitePath), stores.sites.add(sites))
}

const COMMANDS = {
  addSite: (context, { stepNumber }) => addSites(context, [stepNumber]),
  importSites: (context, { stepNumber }) =>
    addSites(context, [stepNumber, stepNumber + 0.25, stepNumber + 0.5]),

  editSite({ stores, model }, { siteId, sitePath, stepNumber, choice }) {
    const fields = {
      name: String(stepNumber),
      latitude: 45 + (choice % 2),
      peakPowerKw: 1 + (choice % 3),
    }
    return trackOperation(
      model,
      'save',
      [`${sitePath}/revision/${stepNumber}`],
      stores.sites.edit(siteId, fields)
    )
  },

  async calculateResult({ stores, model }, { siteId, sitePath }) {
    const operation = model.startOperation('save', [`${sitePath}/result`])
    const failure = await stores.results.calculate(siteId)
    if (failure) throw failure
    operation.acknowledged = true
  },

  async sendResponse({ pvgis: { requests } }, { choice }) {
    if (requests.length === 0) return
    const [{ parameters, respond }] = requests.splice(choice % requests.length, 1)
    const yearlyKwh = encodeInputs(parameters.lat, parameters.peakpower)
    respond(
      choice % 5 === 0 ? { status: 429 } : createPvcalcResponse({ slope: choice % 90, yearlyKwh })
    )
  },

  addLog: ({ stores, model }, { siteId, sitePath, stepNumber }) =>
    trackOperation(
      model,
      'save',
      [`${sitePath}/log/${stepNumber}`],
      stores.logs.add(siteId, [createTiltMeasurement(30, 30)], {
        row: stepNumber,
        calibrated: true,
      })
    ),

  async deleteLog({ stores, model }) {
    const log = stores.logs.getState().logs?.[0]
    if (log)
      await trackOperation(
        model,
        'delete',
        [`${getSitePath(stores.sites.get(log.siteId).site)}/log/${log.row}`],
        stores.logs.remove(log.siteId, log.id)
      )
  },

  deleteSite: ({ stores, model }, { siteId, sitePath }) =>
    trackOperation(model, 'delete', [sitePath], stores.sites.remove([siteId])),
  deleteAllData: ({ stores, model }) =>
    trackOperation(model, 'delete', [''], stores.upkeep.deleteAll()),

  async createBackup(context) {
    const { backups } = context.stores
    context.backup = readBackup(Buffer.from(backups.write((await backups.collect()).entries)))
  },

  async restoreBackup({ stores, model, backup }) {
    if (!backup) return
    const operation = model.startOperation('save', listItems(backup.sites))
    operation.acknowledged = (await stores.backups.restore(backup)).skippedSites === 0
  },

  injectFault: async ({ storage }, { fault }) => storage.injectFault(fault),
  crashApp: async ({ storage }) => storage.crashNow(),
}

const RARE_COMMANDS = ['deleteAllData', 'crashApp', 'importSites']

const anyStep = fc.record({
  command: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: RARE_COMMANDS.includes(name) ? 1 : 4,
    }))
  ),
  choice: fc.nat(999),
  fault: fc.record({
    type: fc.constantFrom('readError', 'writeError', 'crash'),
    skipCount: fc.nat(2),
    appliedCount: fc.nat(3),
  }),
  // How far the command runs before the next one starts. Null lets it finish.
  microtaskCount: fc.option(fc.nat(20), { freq: 2 }),
})

async function startApp(context, fault) {
  context.storage = createFaultyStorage(context.disk)
  if (fault?.type === 'readError') context.storage.injectFault(fault)
  const { storage, pvgis, clock } = context
  context.stores = createStores(createTestServices({ storage, pvgis, clock }).services)
  context.stores.sites.subscribe(({ records }) => {
    for (const { site, result } of records.values()) {
      const expectedKwh = encodeInputs(site.latitude, site.peakPowerKw)
      if (isFresh(result) && result.yearlyYieldKwh !== expectedKwh)
        context.wronglyFreshResults.push(result)
    }
  })
  await context.stores.upkeep.open()
}

/** Runs `steps`, restarts without faults, and returns every violation of the model. */
async function findViolations(steps) {
  let nowMs = Date.UTC(2027, 0, 7)
  const context = {
    disk: createMemoryStorage(),
    pvgis: createManualPvgis(),
    clock: { now: () => nowMs++, after: () => () => {} },
    model: createDurabilityModel(),
    wronglyFreshResults: [],
  }
  const errors = []
  await startApp(context)

  for (const [index, step] of steps.entries()) {
    if (context.storage.hasCrashed()) await startApp(context, step.fault)
    const records = context.stores.sites.all()
    const site = records[step.choice % records.length]?.site
    const parameters = {
      ...step,
      siteId: site?.id ?? 'missing',
      sitePath: getSitePath(site),
      stepNumber: index + 1,
    }
    COMMANDS[step.command](context, parameters).catch((error) => errors.push(error))
    if (step.microtaskCount === null) await waitForIdle()
    for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve()
  }

  await waitForIdle()
  context.storage.crashNow()
  await startApp(context)
  const { entries, leftOut } = await context.stores.backups.collect()
  const storedItems = listItems(entries)
  return {
    lostItems: context.model.findLostItems(storedItems),
    undeletedItems: context.model.findUndeletedItems(
      storedItems.filter((item) => !item.includes('revision'))
    ),
    wronglyFreshResults: context.wronglyFreshResults,
    unexpectedErrors: errors.filter((error) => !(error instanceof Failure)),
    corruptRecordCount: leftOut,
  }
}

test('no sequence of actions and faults violates the durability model', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 80, size: 'max' }), async (steps) => {
      expect(await findViolations(steps)).toEqual({
        lostItems: [],
        undeletedItems: [],
        wronglyFreshResults: [],
        unexpectedErrors: [],
        corruptRecordCount: 0,
      })
    }),
    { numRuns: SEQUENCE_COUNT }
  )
}, 900_000)
