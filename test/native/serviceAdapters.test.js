import NetInfo from '@react-native-community/netinfo'
import axios from 'axios'
import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { files } from '../../services/files'
import { network } from '../../services/network'
import { createPvgis } from '../../services/pvgis'
import { storage } from '../../services/storage'

jest.mock('axios', () => ({ get: jest.fn(async () => ({ status: 200, data: '' })) }))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const getSharedFile = () => new File(shareAsync.mock.lastCall[0])

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  return file
}

test('NetInfo’s reachability probe is disabled on import', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall
  expect(reachabilityShouldRun()).toBe(false)
})

test('connectivity ignores isInternetReachable', async () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: true, isInternetReachable: false })
  expect(await network.isConnected()).toBe(true)
})

test('PVGIS requests are sent without cookies', async () => {
  await createPvgis('http://127.0.0.1').get('PVcalc', {})
  expect(axios.get.mock.lastCall[1].withCredentials).toBe(false)
})

test('storage reads back what was written and not what was removed', async () => {
  await storage.write([
    ['first', '1'],
    ['second', '2'],
  ])
  await storage.remove(['second'])
  expect(await storage.readMany(['first', 'second'])).toEqual([
    ['first', '1'],
    ['second', null],
  ])
})

describe('files', () => {
  test('share passes the written file and its type to the share sheet', async () => {
    await files.share('sites.csv', 'name,lat')
    expect(await getSharedFile().text()).toBe('name,lat')
    expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv')
  })

  test('sharePdf shares the printed file under the given name', async () => {
    printToFileAsync.mockResolvedValue({ uri: createCacheFile('printed.pdf', '%PDF').uri })
    await files.sharePdf('report.pdf', '<p>Report</p>')
    expect(getSharedFile().name).toBe('report.pdf')
    expect(await getSharedFile().text()).toBe('%PDF')
  })

  test('clear deletes exported files', async () => {
    await files.share('sites.csv', 'name,lat')
    await files.clear()
    expect(getSharedFile().exists).toBe(false)
  })

  test.each([
    [3, Uint8Array.of(97, 98, 99)],
    [2, null],
  ])('pick reads a 3-byte file only within a limit of %d', async (maxBytes, expected) => {
    jest
      .spyOn(File, 'pickFileAsync')
      .mockResolvedValue({ canceled: false, result: createCacheFile('picked', 'abc') })
    expect(await files.pick(maxBytes)).toEqual({ bytes: expected })
  })
})
