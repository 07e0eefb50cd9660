/** The phones' side of uploads: the real pickers' wrappers and queue, on stand-ins for native code. */
import { ApiError } from '@offmarket/shared/api/errors'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { TurboModuleRegistry } from 'react-native'
import { Video } from 'react-native-compressor'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { VideoSection } from '@/features/media/manager/VideoSection'
import { cancelUpload, queueUpload, retryUpload } from '@/features/media/uploads/actions'
import { runUploads } from '@/features/media/uploads/runner'
import { allUploads } from '@/features/media/uploads/store'
import { api } from '@/services/api/client'
import { canShrinkVideo, pickFiles } from '@/services/files'
import { queryClient } from '@/services/queryCache'
import { beginSession, endSession } from '@/services/session/session'
import { toast, useCurrentToast } from '@/services/toast'
import { disk, File } from './support/fileSystem'

const MEGABYTE = 1024 * 1024
/** Only its length is ever read, so no test holds hundreds of megabytes. */
const mockWrite = (uri: string, length: number) => disk.set(uri, { length } as Buffer)
const mockUpload = jest.fn()
const mockResize = jest.fn()

jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => (
    mockWrite('file:///cache/small.jpg', MEGABYTE),
    { uri: 'file:///cache/small.jpg' }
  )
  const context = {
    resize: (size) => (mockResize(size), context),
    renderAsync: async () => ({ width: 3024, height: 4032, saveAsync, release() {} }),
    release() {},
  }
  return {
    ImageManipulator: { manipulate: () => context },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  }
})
jest.mock('react-native-compressor', () => ({
  getVideoMetaData: async () => ({ width: 1920, height: 1080 }),
  Video: {
    compress: jest.fn(
      async () => (mockWrite('file:///cache/720.mp4', 9 * MEGABYTE), 'file:///cache/720.mp4'),
    ),
  },
}))

const LISTING = { type: 'listing', id: 'listing-1' } as const
let declared,
  listingExists,
  draftOnDevice,
  stop,
  accounts = 0,
  accountId

const signIn = async (id: string) => {
  await beginSession({ accountId: id, accessToken: 'access', refreshToken: 'refresh' })
  stop = runUploads(() => draftOnDevice)
}
const signOut = async () => {
  stop()
  await endSession('expired')
}
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000)

function withCompressor(present: boolean) {
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'Compressor' && present ? {} : null))
}

async function pick(kind: 'photo' | 'video', megabytes: number, asset = {}) {
  mockWrite('file:///cache/picked', megabytes * MEGABYTE)
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///cache/picked', ...asset }] })
  const [file] = await pickFiles(kind, 1)
  const upload = await queueUpload(LISTING, file)
  await pass(0)
  return upload
}

beforeEach(async () => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  disk.clear()
  mockUpload.mockResolvedValue({ status: 204, body: '' })
  jest.spyOn(File.prototype, 'upload').mockImplementation(function (
    url,
    { httpMethod, onProgress },
  ) {
    return mockUpload({ url, sizeBytes: this.size, method: httpMethod, onProgress })
  })
  declared = []
  draftOnDevice = true
  listingExists = true
  jest.spyOn(api, 'call').mockImplementation(async ({ path }, { params, body }) => {
    if (path.endsWith('/confirm'))
      return { id: params.id, listingId: LISTING.id, uploadState: 'ready' }
    if (!listingExists) throw new ApiError(404, 'not_found', 'This listing is not available.')
    declared.push(body)
    return {
      media: { uploadState: 'pending' },
      uploadUrl: `https://elsewhere.example/api/v1/files/${body.id}/upload`,
    }
  })
  await signIn((accountId = `seller-${++accounts}`))
})

afterEach(async () => {
  await signOut()
  jest.useRealTimers()
})

const CLIP = { fileName: 'tour.MOV', mimeType: 'video/quicktime', duration: 240_000 }

test("a 1080p clip goes through the phone's compressor, and the smaller file is streamed from disk", async () => {
  withCompressor(true)
  await pick('video', 499, CLIP)
  expect(Video.compress).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/\/kept\/.*\.mov$/),
    expect.objectContaining({ compressionMethod: 'manual', maxSize: 1280 }),
    expect.any(Function),
  )
  expect(declared).toMatchObject([
    { fileName: 'tour.mp4', mimeType: 'video/mp4', sizeBytes: 9 * MEGABYTE },
  ])
  expect(mockUpload.mock.calls).toMatchObject([[{ method: 'PUT', sizeBytes: 9 * MEGABYTE }]])
  expect([allUploads(), disk.size]).toEqual([[], 0])
})

test('without the compressor, as in Expo Go, the original goes', async () => {
  withCompressor(false)
  await pick('video', 120, CLIP)
  expect(canShrinkVideo()).toBe(false)
  expect(Video.compress).not.toHaveBeenCalled()
  expect(declared).toMatchObject([{ fileName: 'tour.MOV', sizeBytes: 120 * MEGABYTE }])
})

test('a HEIC photo goes as a JPEG with a long edge of 2048 px', async () => {
  await pick('photo', 6, { fileName: 'IMG_7.HEIC', mimeType: 'image/heic' })
  expect(mockResize).toHaveBeenCalledWith({ width: 1536, height: 2048 })
  expect(declared).toMatchObject([
    { fileName: 'IMG_7.jpg', mimeType: 'image/jpeg', sizeBytes: MEGABYTE },
  ])
})

test('a 21 MB photo with no name and no size, and a long clip, are refused on the phone', async () => {
  const photo = await pick('photo', 21, { fileName: null, fileSize: null })
  const clip = await pick('video', 50, { ...CLIP, duration: 302_000 })
  expect(photo.problem.message).toBe('This photo is too large. The size limit is 20 MB.')
  expect(clip.problem.message).toContain('5 minutes')
  expect(declared).toEqual([])
})

test('a file is failed after three attempts, and Retry sends it under the same id', async () => {
  mockUpload.mockRejectedValue(new Error('The connection was lost'))
  const { id } = await pick('photo', 2)
  await pass(120)
  expect(mockUpload).toHaveBeenCalledTimes(3)
  expect(allUploads()).toMatchObject([{ problem: { type: 'failed' } }])

  mockUpload.mockResolvedValue({ status: 204, body: '' })
  retryUpload(id)
  await pass(0)
  expect([allUploads(), declared.map((file) => file.id)]).toEqual([[], [id, id, id, id]])
})

test.each([
  new ApiError(0, 'no_answer', 'No answer'),
  new ApiError(502, 'bad_answer', "A proxy's page"),
])('a server out of reach uses no attempt, and is asked less and less often: %s', async (error) => {
  const call = jest.mocked(api.call)
  const answer = call.getMockImplementation()
  call.mockRejectedValue(error)
  await pick('photo', 2)
  await pass(600)
  expect(allUploads()).toMatchObject([{ failedAttempts: 0, problem: undefined }])
  expect(call.mock.calls.length).toBeLessThan(30)

  call.mockImplementation(answer)
  await pass(30)
  expect([allUploads(), mockUpload.mock.calls.length]).toEqual([[], 1])
})

test('the queue goes on when one of two mounted copies leaves', async () => {
  runUploads(() => draftOnDevice)()
  await pick('photo', 2)
  expect([allUploads(), mockUpload.mock.calls.length]).toEqual([[], 1])
})

test("a photo waits for its listing, through another seller's sign-in, without using an attempt", async () => {
  listingExists = false
  const { id } = await pick('photo', 2)
  await pass(600)
  expect(allUploads()).toMatchObject([{ failedAttempts: 0, problem: undefined }])

  await signOut()
  listingExists = true
  await signIn('someone-else')
  await pass(600)
  expect([allUploads(), declared]).toEqual([[], []])

  await signOut()
  await signIn(accountId)
  await pass(0)
  expect([allUploads(), declared.map((file) => file.id)]).toEqual([[], [id]])
})

test('a photo for a listing that was deleted on another device stops waiting, and says why', async () => {
  listingExists = draftOnDevice = false
  await pick('photo', 2)
  expect(allUploads()[0].problem).toBeUndefined()
  await pass(10)
  expect(allUploads()[0].problem).toEqual({
    type: 'refused',
    message: 'This listing is not available.',
  })
})

test('a photo that is cancelled while its smaller copy is put away leaves no file behind', async () => {
  const { move } = File.prototype
  const moving = jest.spyOn(File.prototype, 'move').mockImplementation(function (to) {
    if (to.uri.includes('-small')) cancelUpload(allUploads()[0].id)
    return move.call(this, to)
  })
  await pick('photo', 2)
  moving.mockRestore()
  expect([allUploads(), [...disk.keys()]]).toEqual([[], []])
})

describe("a listing's videos on screen", () => {
  const FULL = 'A listing can have at most 5 videos. Remove one to add another.'

  async function showVideos(stored = []) {
    withCompressor(false)
    mockUpload.mockReturnValue(new Promise(() => {}))
    const call = jest.mocked(api.call)
    const answer = call.getMockImplementation()
    const items = stored.map((file, id) => ({ id, kind: 'video', ...CLIP, sizeBytes: 9, ...file }))
    call.mockImplementation(async (endpoint, request) =>
      endpoint.method === 'GET' ? { items } : answer(endpoint, request),
    )
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <QueryClientProvider client={queryClient}>
          <VideoSection listingId={LISTING.id} />
        </QueryClientProvider>
      </SafeAreaInsetsContext>,
    )
    await act(() => pass(1))
  }

  async function addVideos(megabytesByName) {
    const assets = Object.entries(megabytesByName).map(([name, megabytes]) => {
      const uri = `file:///cache/${name}`
      mockWrite(uri, megabytes * MEGABYTE)
      return { ...CLIP, uri, fileName: `${name}.mov` }
    })
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets })
    fireEvent.press(screen.getByRole('button', { name: 'Add videos' }))
    await act(() => pass(1))
  }

  test('show how much of an upload has gone', async () => {
    await showVideos()
    await addVideos({ tour: 80 })
    const [{ onProgress }] = mockUpload.mock.lastCall
    for (const now of [25, 90]) {
      act(() => onProgress({ bytesSent: (80 * MEGABYTE * now) / 100 }))
      const bar = screen.getByRole('progressbar', { name: 'Upload of tour.mov' })
      expect(bar).toHaveAccessibilityValue({ now })
      expect(screen.getByText(`Uploading · ${now}%`)).toBeOnTheScreen()
    }
  })

  test('stop at five, counting stored and waiting ones but none that was refused', async () => {
    await showVideos([
      { uploadState: 'ready' },
      { uploadState: 'pending' },
      { uploadState: 'ready', kind: 'photo' },
    ])
    await addVideos({ third: 1, huge: 501, fourth: 1, fifth: 1, sixth: 1 })
    expect(launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 3 }]])
    expect(allUploads().map(({ fileName }) => fileName)).toEqual([
      'third.mov',
      'huge.mov',
      'fourth.mov',
      'fifth.mov',
    ])
    expect(screen.getByText('Videos · 5 of 5')).toBeOnTheScreen()
    expect(useCurrentToast.getState()).toMatchObject({ message: FULL })

    toast.dismiss()
    await addVideos({ sixth: 1 })
    expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1)
    expect(useCurrentToast.getState()).toMatchObject({ message: FULL })
  })
})
