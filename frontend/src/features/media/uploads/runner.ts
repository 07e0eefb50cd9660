/** Works through the saved uploads for as long as their account is signed in, whatever is on screen. */
import { ApiError } from '@offmarket/shared/api/errors'
import type { Media } from '@offmarket/shared/api/media'
import { UPLOAD_ATTEMPTS } from '@offmarket/shared/media/limits'
import { refetchSubjects } from '@/services/api'
import { whileAlone } from '@/services/files'
import { isOnline, onNetworkChange } from '@/services/network'
import { toast } from '@/services/toast'
import { rememberFile } from '../cache'
import { currentStash, showPreview } from './stash'
import {
  allUploads,
  changeUpload,
  findUpload,
  setActivity,
  useActivity,
  useUploadStore,
  type Upload,
} from './store'
import { OutOfReach, pause, transfer } from './transfer'

/** Whether this device holds work on a listing, which may yet put it on the server. */
export type IsOnDevice = (listingId: string) => boolean

const FIRST_RETRY_MS = 1_500
const POLL_MS = { first: 2_000, longest: 30_000 }
const REFUSALS_KEPT_MS = 7 * 24 * 60 * 60_000

/** In a lane files go one by one, which keeps their order. A video holds up no photo, nor they a chat. */
const laneOf = ({ to, kind }: Upload) => `${to.type} ${kind === 'video'}`

const busyLanes = new Map<string, { id: string; stop: AbortController }>()
const SERVER = 'server'
/** The server while out of reach, and listings that it lacks so far: when each is asked for again. */
const awaited = new Map<string, { waitMs: number; timer?: ReturnType<typeof setTimeout> }>()
/** The router can mount the signed-in screens twice, and the queue runs until the last one goes. */
const owners = new Set<symbol>()
let subscriptions: (() => void)[] = []
let isOnDevice: IsOnDevice

/** Takes uploads off the queue, stops them and frees their bytes. */
export function forgetUploads(which: (upload: Upload) => boolean) {
  const gone = allUploads().filter(which)
  if (gone.length === 0) return
  const stash = currentStash()
  useUploadStore.setState({ uploads: allUploads().filter((upload) => !gone.includes(upload)) })
  for (const { id, stashed } of gone) {
    useActivity.setState({ [id]: undefined })
    stash.drop(stashed).catch(() => {})
  }
}

function waitFor(what: string) {
  const earlier = awaited.get(what)
  clearTimeout(earlier?.timer)
  const waitMs = Math.min(earlier ? earlier.waitMs * 2 : POLL_MS.first, POLL_MS.longest)
  const timer = setTimeout(() => {
    awaited.set(what, { waitMs })
    advance()
  }, waitMs)
  awaited.set(what, { waitMs, timer })
}

/** One refusal may have crossed the draft's first save. A second means that it was deleted elsewhere. */
const mayYetArrive = (listingId: string) => isOnDevice(listingId) || !awaited.has(listingId)

async function succeed(upload: Upload, media: Media) {
  if (!awaited.get(SERVER)?.timer) awaited.delete(SERVER)
  rememberFile(media)
  // The preview stands in for the profile photo until the new one is known.
  if (upload.to.type === 'profile') await refetchSubjects('account')
  forgetUploads(({ id }) => id === upload.id)
  if (upload.to.type === 'listing') void refetchSubjects('listings', 'media')
}

async function fail(upload: Upload, error: unknown) {
  const { id, to } = upload
  const refusal = error instanceof ApiError && !error.retryable ? error : null
  setActivity(id, { step: undefined })
  // Being offline, out of reach or signed out is no attempt: the upload waits for that to end.
  if (!refusal && !isOnline()) return
  if (error instanceof OutOfReach) {
    setActivity(id, { step: 'awaitingServer' })
    return waitFor(SERVER)
  }
  if (refusal?.status === 401) return pause(FIRST_RETRY_MS)
  if (refusal?.code === 'not_found' && to.type === 'listing' && mayYetArrive(to.id)) {
    setActivity(id, { step: 'awaitingListing' })
    return waitFor(to.id)
  }

  const failedAttempts = upload.failedAttempts + 1
  if (!refusal && failedAttempts < UPLOAD_ATTEMPTS) {
    changeUpload(id, { failedAttempts })
    setActivity(id, { step: 'retrying' })
    return pause(FIRST_RETRY_MS * 2 ** upload.failedAttempts)
  }
  const problem = refusal
    ? { type: 'refused' as const, message: Object.values(refusal.details)[0] ?? refusal.message }
    : { type: 'failed' as const, message: `Upload failed after ${UPLOAD_ATTEMPTS} tries.` }
  changeUpload(id, { failedAttempts, problem })
  toast.error(`${upload.fileName} was not uploaded.`)
}

async function attempt(id: string, signal: AbortSignal) {
  // Read afresh: another tab may have dealt with it while this one waited its turn.
  const upload = findUpload(id)
  if (!upload || upload.problem || signal.aborted) return
  try {
    const media = await transfer(upload, signal)
    if (!signal.aborted) await succeed(upload, media)
  } catch (error) {
    if (!signal.aborted) await fail(upload, error)
  }
}

function advance() {
  const running = owners.size > 0
  for (const { id, stop } of busyLanes.values()) if (!running || !findUpload(id)) stop.abort()
  if (!running || !isOnline() || awaited.get(SERVER)?.timer) return
  for (const upload of allUploads()) {
    const { id, to, problem } = upload
    const lane = laneOf(upload)
    if (problem || busyLanes.has(lane) || awaited.get(to.id ?? '')?.timer) continue
    const stop = new AbortController()
    busyLanes.set(lane, { id, stop })
    void whileAlone(`offmarket.upload.${id}`, () => attempt(id, stop.signal)).finally(() => {
      busyLanes.delete(lane)
      advance()
    })
  }
}

/** Skips the waits, as when a listing has just reached the server or the network is back. */
export function resumeUploads() {
  awaited.forEach(({ timer }) => clearTimeout(timer))
  awaited.clear()
  advance()
}

function start() {
  const longAgo = Date.now() - REFUSALS_KEPT_MS
  forgetUploads(({ problem, addedAt }) => problem?.type === 'refused' && addedAt < longAgo)
  allUploads().forEach((upload) => void showPreview(upload).catch(() => {}))
  subscriptions = [useUploadStore.subscribe(advance), onNetworkChange(resumeUploads)]
  advance()
}

function halt() {
  subscriptions.forEach((unsubscribe) => unsubscribe())
  resumeUploads()
  useActivity.setState({}, true)
}

/** Returns the function that stops it. What is unsent then stays saved for the next start. */
export function runUploads(hasEdit: IsOnDevice): () => void {
  const owner = Symbol()
  isOnDevice = hasEdit
  owners.add(owner)
  if (owners.size === 1) start()
  return () => {
    if (owners.delete(owner) && owners.size === 0) halt()
  }
}
