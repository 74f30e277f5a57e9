import { CAPE_TOWN, generateSites, NAIROBI, PARIS, SYDNEY, TROMSO } from './fixtures'

const LONG_NAME = 'Gemeinschaftsgrundschule Oberpfaffenhofen, Turnhalle Südwest'

const PLANE = { tiltDeg: 36, azimuthDeg: 180 }
const FIXED_SITE = { sites: [PARIS], plane: PLANE, calibrated: true }
const CLIMATE_SITE = { sites: [{ ...PARIS, peakPowerKw: 9 }], withClimates: true, calibrated: true }
const LONG_NAME_SITE = { sites: [{ ...PARIS, name: LONG_NAME, peakPowerKw: 1000 }] }
const SAMPLE_SITES = {
  sites: [PARIS, CAPE_TOWN, SYDNEY, TROMSO].map((site, index) => ({
    ...site,
    peakPowerKw: 9 - index,
  })),
  withClimates: true,
}
const IMPORT_TEXT = `Name;Latitude;Longitude\nTown hall;48,85;2,35\nBarn;95;2\n${LONG_NAME};-33,9;18,4`

export const getClockShift = (isoTime) => ({ clockShiftMs: Date.parse(isoTime) - Date.now() })

const tapKey = (key, role) => (app) => app.tapControl(app.translate(key), role)
const fillKey = (key, text) => (app) => app.fillField(app.translate(key), text)
const waitForKey = (key) => (app) => app.getText(app.translate(key)).first().waitFor()
const waitForTestId = (testId) => (app) => app.getByTestId(testId).first().waitFor()
const setPhone = (controls) => (app) => app.setPhone(controls)
const openFirstSite = (app) => app.getByTestId('site-row').first().tap()
const waitForAdvice = (app) => app.getByTestId('instruction').filter({ hasText: '°' }).waitFor()

/** Turns the simulated phone to the first site's optimum, then applies `overrides`. */
const poseAtOptimum = (overrides) => async (app) => {
  const [{ result }] = await app.readRecords('site')
  await app.setPhone({
    tiltDeg: result.optimalTiltDeg + 0.3,
    headingDeg: result.optimalAzimuthDeg,
    ...overrides,
  })
}

async function previewOwnBackup(app) {
  const backup = await app.downloadFile(app.translate('data.backUp'))
  await app.tapControl(app.translate('restore.title'))
  await app.uploadFile(app.translate('restore.choose'), backup)
}

const OPEN_TILT = [openFirstSite, tapKey('result.alignTilt')]
const OPEN_DIRECTION = [openFirstSite, tapKey('result.alignDirection')]
const OPEN_ROOF = [openFirstSite, tapKey('roof.title')]
const OPEN_CALIBRATION = [tapKey('settings.title'), tapKey('level.calibrate')]
const OFFLINE = { online: false }

/** Every screen in each of its states: the launch options, then the steps that reach it. */
const SCREEN_STATES = {
  'sites-empty': [{}],
  'sites-list': [SAMPLE_SITES],
  'sites-search': [
    { sites: [...LONG_NAME_SITE.sites, ...generateSites(40)] },
    fillKey('sites.search', 'hall'),
  ],
  'sites-selecting': [{ sites: generateSites(3) }, tapKey('sites.select'), openFirstSite],
  'sites-damaged': [{ ...FIXED_SITE, extraEntries: { 'noonmark:site:damaged': '{' } }],
  'sites-unreadable': [{ controls: { storage: 'unreadable' } }],
  'form-empty': [{}, tapKey('sites.add')],
  'form-errors': [
    { controls: { locationAllowed: false } },
    tapKey('sites.add'),
    tapKey('form.locate'),
    fillKey('form.latitude', '95'),
    tapKey('form.save'),
  ],
  'form-discard': [
    {},
    tapKey('sites.add'),
    tapKey('form.locate'),
    fillKey('form.name', 'Barn'),
    tapKey('back'),
    waitForKey('discard.text'),
  ],
  'result-fresh': [CLIMATE_SITE, openFirstSite],
  'result-loading': [
    { controls: { pvgis: 'never answers' } },
    (app) => app.addSite(PARIS),
    waitForKey('result.fetching'),
  ],
  'result-stale': [
    { ...LONG_NAME_SITE, controls: OFFLINE },
    openFirstSite,
    tapKey('result.edit'),
    fillKey('form.longitude', '2.4'),
    tapKey('form.save'),
    waitForKey('result.offline'),
  ],
  'result-offline': [{ controls: OFFLINE }, (app) => app.addSite(PARIS), tapKey('target.type')],
  'result-sea': [
    { controls: { pvgis: '400' } },
    (app) => app.addSite(PARIS),
    waitForKey('result.seaHint'),
  ],
  'result-flat': [{ sites: [NAIROBI], controls: OFFLINE }, openFirstSite],
  'result-delete': [
    { ...LONG_NAME_SITE, controls: OFFLINE },
    openFirstSite,
    tapKey('sites.delete'),
    waitForKey('sites.deleteText'),
  ],
  'tilt-uncalibrated': [
    { ...CLIMATE_SITE, calibrated: false, controls: { tiltDeg: 30 } },
    ...OPEN_TILT,
    waitForAdvice,
  ],
  'tilt-aligned': [CLIMATE_SITE, poseAtOptimum(), ...OPEN_TILT, waitForKey('align.aligned')],
  'tilt-own-target': [
    { controls: OFFLINE },
    (app) => app.addSite(PARIS),
    tapKey('target.takeThumb'),
    tapKey('result.alignTilt'),
    waitForAdvice,
  ],
  'tilt-no-sensor': [
    { ...FIXED_SITE, controls: { ...OFFLINE, accelerometer: 'missing' } },
    ...OPEN_TILT,
    waitForKey('sensor.noTiltSensor'),
  ],
  'direction-point': [CLIMATE_SITE, ...OPEN_DIRECTION, waitForAdvice],
  'direction-magnetic': [
    {
      sites: [CAPE_TOWN],
      withClimates: true,
      controls: { locationAllowed: false, headingDeg: 20 },
    },
    ...OPEN_DIRECTION,
    waitForAdvice,
  ],
  'direction-steel': [
    { ...CLIMATE_SITE, controls: { steelUt: 25, compassAccuracy: 1 } },
    ...OPEN_DIRECTION,
    waitForKey('caution.metal'),
  ],
  'direction-panel': [
    CLIMATE_SITE,
    poseAtOptimum({ spinDeg: 70 }),
    ...OPEN_DIRECTION,
    tapKey('method.panel', 'radio'),
    waitForKey('align.aligned'),
  ],
  'direction-too-flat': [
    CLIMATE_SITE,
    ...OPEN_DIRECTION,
    tapKey('method.panel', 'radio'),
    waitForKey('obstacle.tooFlat'),
  ],
  'direction-uncalibrated': [
    { ...CLIMATE_SITE, calibrated: false },
    ...OPEN_DIRECTION,
    tapKey('method.panel', 'radio'),
  ],
  'direction-shadow': [
    CLIMATE_SITE,
    setPhone(getClockShift('2027-06-21T08:00Z')),
    ...OPEN_DIRECTION,
    tapKey('method.shadow', 'radio'),
    waitForKey('obstacle.noShadowLine'),
    tapKey('shadow.clockwise'),
    waitForKey('align.aligned'),
  ],
  'direction-night': [
    CLIMATE_SITE,
    setPhone(getClockShift('2027-06-21T21:00Z')),
    ...OPEN_DIRECTION,
    tapKey('method.shadow', 'radio'),
    waitForKey('obstacle.sunLow'),
  ],
  'direction-no-compass': [
    { ...FIXED_SITE, controls: { ...OFFLINE, magnetometer: 'missing' } },
    ...OPEN_DIRECTION,
    waitForKey('sensor.noCompass'),
  ],
  'calibration-intro': [{}, ...OPEN_CALIBRATION],
  'calibration-step': [
    { controls: { accelerometer: 'silent' } },
    ...OPEN_CALIBRATION,
    tapKey('level.start'),
  ],
  'calibration-refused': [
    { controls: { tiltDeg: 180 } },
    ...OPEN_CALIBRATION,
    tapKey('level.start'),
    waitForKey('level.unchanged'),
  ],
  'history-empty': [{ ...FIXED_SITE, controls: OFFLINE }, openFirstSite, tapKey('history.title')],
  'history-rows': [
    { ...FIXED_SITE, rowCount: 2, controls: OFFLINE },
    openFirstSite,
    tapKey('history.title'),
  ],
  'roof-chart': [
    CLIMATE_SITE,
    ...OPEN_ROOF,
    waitForTestId('roof-answer'),
    fillKey('roof.tilt', '25'),
    fillKey('roof.direction', '248'),
  ],
  'roof-seasons': [
    CLIMATE_SITE,
    ...OPEN_ROOF,
    tapKey('seasons.title'),
    (app) => app.tapControl('4', 'radio'),
  ],
  'roof-frame': [
    CLIMATE_SITE,
    ...OPEN_ROOF,
    waitForTestId('roof-answer'),
    tapKey('frame.title'),
    (app) => app.getText(app.translate('frame.basis')).scrollIntoViewIfNeeded(),
  ],
  'roof-no-climate': [
    { ...FIXED_SITE, controls: OFFLINE },
    ...OPEN_ROOF,
    waitForKey('roof.needsClimate'),
  ],
  'measure-roof': [
    { ...CLIMATE_SITE, controls: { tiltDeg: 25, headingDeg: 248 } },
    ...OPEN_ROOF,
    waitForTestId('roof-answer'),
    tapKey('measure.title'),
    waitForKey('measure.use'),
  ],
  'compare-ranked': [SAMPLE_SITES, tapKey('compare.title')],
  'compare-uncounted': [{ sites: generateSites(3), withResults: false }, tapKey('compare.title')],
  'batch-running': [
    { sites: generateSites(12), withResults: false, controls: { pvgis: 'never answers' } },
    tapKey('batch.title'),
    (app) => app.tapControl(app.translate('batch.start.results', { count: 12 })),
  ],
  'batch-failed': [
    { sites: generateSites(2), controls: OFFLINE },
    tapKey('batch.title'),
    (app) => app.tapControl(app.translate('batch.start.climates', { count: 2, megabytes: 3 })),
    waitForKey('retry'),
  ],
  'import-start': [{}, tapKey('import.title')],
  'import-preview': [
    {},
    tapKey('import.title'),
    fillKey('import.paste', IMPORT_TEXT),
    tapKey('import.preview'),
  ],
  'settings-top': [{ calibrated: true }, tapKey('settings.title')],
  'settings-bottom': [
    { calibrated: true },
    tapKey('settings.title'),
    tapKey('settings.followPhone', 'radio'),
  ],
  'restore-preview': [
    FIXED_SITE,
    tapKey('settings.title'),
    previewOwnBackup,
    waitForKey('restore.nothingNew'),
  ],
  'restore-refused': [
    {},
    tapKey('settings.title'),
    tapKey('restore.title'),
    (app) => app.uploadFile(app.translate('restore.choose'), 'text'),
    waitForKey('problem.notBackup'),
  ],
}

export const SCREEN_STATE_NAMES = Object.keys(SCREEN_STATES)

export async function showScreenState(app, name) {
  const [launchOptions, ...steps] = SCREEN_STATES[name]
  await app.launch(launchOptions)
  await app.page.addStyleTag({ content: '[aria-label="Simulated phone"] { display: none }' })
  for (const runStep of steps) await runStep(app)
}
