/** Where the app makes up for how iOS or Android behaves. */
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { dehydrate, QueryClient } from '@tanstack/react-query'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { isRunningInExpoGo } from 'expo'
import { getDocumentAsync } from 'expo-document-picker'
import { useState } from 'react'
import { Modal, Platform } from 'react-native'
import { Video } from 'react-native-compressor'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { Button, Sheet, TextField } from '@/components/ui'
import { withinBudget } from '@/services/cacheBudget'
import { pickFiles, shrinkVideo, stashOf } from '@/services/files'
import { reminders } from '@/services/reminders'
import { vault } from '@/services/session/vault'
import { pickTextFile } from '@/services/sharing'
import { become } from './support/appState'
import { disk, EXPO_GO_CACHE } from './support/fileSystem'
import { phone } from './support/notifications'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('react-native-compressor', () => ({
  getVideoMetaData: async () => ({ width: 1920, height: 1080 }),
  Video: { compress: jest.fn() },
}))

beforeEach(() => disk.clear())

test('a sign-in lasts through a restart, and not through a reinstall that spares the Keychain', async () => {
  await vault.write('tokens')
  await vault.load()
  expect(vault.read()).toBe('tokens')
  await AsyncStorage.clear()
  await vault.load()
  expect(vault.read()).toBeNull()
})

test('the network is read again when the app comes to the front', () => {
  become('background')
  jest.mocked(NetInfo.refresh).mockClear()
  become('active')
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})

test('a sheet opens another that takes typing, and on iOS they share one modal', () => {
  function Sheets() {
    const [note, setNote] = useState<string>()
    return (
      <Sheet title="Outer" onClose={() => {}}>
        <Button label="Open" onPress={() => setNote('')} />
        <Sheet title="Inner" visible={note !== undefined} onClose={() => {}}>
          <TextField label="Note" value={note} onChangeText={setNote} />
          <Button label="Done" onPress={() => setNote(undefined)} />
        </Sheet>
      </Sheet>
    )
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheets />
    </SafeAreaInsetsContext>,
  )
  fireEvent.press(screen.getByText('Open'))
  const field = screen.getByLabelText('Note')
  fireEvent.changeText(field, 'Pays cash')
  expect(screen.getByDisplayValue('Pays cash')).toBe(field)
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2)

  fireEvent.press(screen.getByText('Done'))
  expect(screen.queryByText('Inner')).toBeNull()
  expect(screen.getByText('Outer')).toBeOnTheScreen()
})

test.each([
  ['Expo Go', true],
  ['a build', false],
])('in %s a picked document can be kept for upload, and read as text', async (_, inExpoGo) => {
  const original = 'content://downloads/document/7'
  disk.set(original, Buffer.from('Zoë,zoe@example.com'))
  jest.mocked(isRunningInExpoGo).mockReturnValue(inExpoGo)
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory = true }) => {
    const cache = inExpoGo && Platform.OS === 'android' ? EXPO_GO_CACHE : 'file:///cache'
    const uri = copyToCacheDirectory ? `${cache}/DocumentPicker/1.csv` : original
    disk.set(uri, disk.get(original))
    return { assets: [{ uri, name: 'buyers.csv' }] }
  })

  const [file] = await pickFiles('document', 1)
  await stashOf('seller').keep('buyers.csv', file)
  expect(file.sizeBytes).toBe(20)
  expect([...disk.keys()]).toEqual([original, 'file:///kept/uploads/seller/buyers.csv'])
  expect(await (await pickTextFile()).text()).toBe('Zoë,zoe@example.com')
})

describe("the video compressor's answer", () => {
  const clip = { uri: 'file:///kept/tour.mov', mimeType: 'video/quicktime', sizeBytes: 9 }
  const shrink = () => shrinkVideo(clip, { signal: new AbortController().signal, onProgress() {} })

  test('is a failure when it names the original, as after a failed export on iOS', async () => {
    jest.mocked(Video.compress).mockImplementation(async (uri) => uri)
    await expect(shrink()).rejects.toThrow('could not be exported')
  })

  test("leaves no copy in iOS's temporary folder", async () => {
    disk.set('file:///tmp/720.mp4', Buffer.from('video'))
    jest.mocked(Video.compress).mockResolvedValue('file:///tmp/720.mp4')
    await stashOf('seller').keep('tour.mp4', await shrink())
    expect([...disk.keys()]).toEqual(['file:///kept/uploads/seller/tour.mp4'])
  })
})

test('after a force stop, Android gets back the alarm of a reminder that it still lists', async () => {
  const content = { title: 'Sign', body: 'Task reminder' }
  const at = Date.now() + 3_600_000
  const identifier = `task@${at}`
  phone.pending.set(identifier, { identifier, content })
  await reminders.set([{ taskId: 'task', at, ...content }])
  expect(phone.alarms.has(identifier)).toBe(Platform.OS === 'android')
})

describe("the saved cache, in Android's small storage", () => {
  const BUDGET = 600_000

  /** `reads` are given oldest first. */
  function savedOf(reads) {
    const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
    reads.forEach((data, index) => cache.setQueryData([index], data, { updatedAt: index + 1 }))
    return withinBudget(dehydrate(cache).queries)
  }
  const ofLengths = (...lengths) => savedOf(lengths.map((length) => '家'.repeat(length)))
  const keysOf = (saved) => saved.flatMap(({ queryKey }) => queryKey)

  test('keeps the newest reads, and passes over one that is too large', () => {
    expect(keysOf(ofLengths(10, 250_000, 250_000, 250_000, BUDGET))).toEqual([3, 2, 0])
  })

  test('fills its budget and never passes it, so that the entry stays under 2 MB', () => {
    const room = BUDGET - JSON.stringify(ofLengths(0, 0)).length
    const full = ofLengths(room - 1, 0)
    expect(keysOf(full)).toEqual([1, 0])
    expect(JSON.stringify(full).length).toBeLessThanOrEqual(BUDGET)
    expect(Buffer.byteLength(JSON.stringify(full))).toBeLessThan(2_000_000)
    expect(keysOf(ofLengths(room + 1, 0))).toEqual([1])
  })

  test('keeps the first two pages of a list that is too long as a whole', () => {
    const pages = [...'abcd'].map((letter) => letter.repeat(BUDGET / 3))
    const [{ state }] = savedOf([{ pages, pageParams: [null, 'b', 'c', 'd'] }])
    expect(state.data.pages.map(([letter]) => letter)).toEqual(['a', 'b'])
    expect(state.data.pageParams).toEqual([null, 'b'])
  })
})
