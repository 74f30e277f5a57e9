import { execSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

const CONFIG_INPUTS = [
  'app.config.js',
  'package.json',
  'assets',
  'localization',
  'plugins',
  'components/colors.json',
]

let projectDirectory, manifest, infoPlist

const readGeneratedFile = (path) => readFileSync(join(projectDirectory, path), 'utf8')
const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, value]) => value).sort()

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'noonmark-prebuild-'))
  for (const path of CONFIG_INPUTS) cpSync(path, join(projectDirectory, path), { recursive: true })
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction')
  execSync('npm run expo:offline -- prebuild --no-install', {
    cwd: projectDirectory,
    stdio: 'pipe',
  })
  manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml')
  infoPlist = readGeneratedFile('ios/Noonmark/Info.plist')
})

afterAll(() => rmSync(projectDirectory, { recursive: true }))

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    expect(
      findMatches(manifest, /<uses-permission android:name="[^"]*\.(\w+)"(?![^>]*"remove")/g)
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ])
  })

  test('disables cloud backup', () => {
    expect(manifest).toContain('android:allowBackup="false"')
  })

  test('allows no cleartext traffic', () => {
    expect(manifest).not.toContain('usesCleartextTraffic')
  })

  test('raises the AsyncStorage size limit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=200'
    )
  })
})

describe('iOS', () => {
  // LocalNetwork is expo-dev-client's, and its build phase removes the key from a release.
  test('requests only foreground location and motion', () => {
    expect(findMatches(infoPlist, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'LocalNetwork',
      'LocationWhenInUse',
      'Motion',
    ])
  })

  test('declares no background mode', () => {
    expect(infoPlist).not.toContain('UIBackgroundModes')
  })

  test('allows no arbitrary HTTP loads', () => {
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
  })

  test.each(['fr', 'de', 'es', 'it'])('has its location prompt in %s', (language) => {
    const { ios } = JSON.parse(readFileSync(`localization/${language}/permissions.json`, 'utf8'))
    expect(
      readGeneratedFile(`ios/Noonmark/Supporting/${language}.lproj/InfoPlist.strings`)
    ).toContain(ios.NSLocationWhenInUseUsageDescription)
  })
})
