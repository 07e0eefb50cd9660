import { ApiError } from '@offmarket/shared/api/errors'
import { deleteTask, putTask, type Task } from '@offmarket/shared/api/tasks'
import { useEffect } from 'react'
import { api, refetchSubjects } from '@/services/api'
import { onAppActiveChange } from '@/services/appState'
import { isOnline, onNetworkChange } from '@/services/network'
import { currentAccountId } from '@/services/session'
import { messageOf, toast } from '@/services/toast'
import { useUnsentWork } from '@/services/unsentWork'
import {
  dropChange,
  keepChange,
  markDelayed,
  readChanges,
  useChanges,
  type Change,
} from './changes'
import { rememberTask } from './reads'

const RETRY_EVERY_MS = 15_000

/** Resolves to the server's record or its refusal, and rejects when a later try may succeed. */
async function deliver({ task, deleted }: Change): Promise<Task | ApiError> {
  const params = { id: task.id }
  try {
    if (!deleted) return await api.call(putTask, { params, body: task })
    await api.call(deleteTask, { params })
    return task
  } catch (error) {
    if (!(error instanceof ApiError) || error.retryable || error.status === 401) throw error
    if (error.status !== 404) return error
    if (deleted) return task
    // The task outlives a listing that was deleted in the meantime, as saved tasks do.
    return task.listingId ? deliver({ task: { ...task, listingId: null } }) : error
  }
}

const nextChange = () => Object.values(readChanges()).find(({ refusal }) => !refusal)

async function sendAll(accountId: string | null) {
  const isCurrent = () => accountId !== null && accountId === currentAccountId()
  let answered = false
  try {
    for (let change = nextChange(); change && isCurrent() && isOnline(); change = nextChange()) {
      const answer = await deliver(change)
      if (!isCurrent()) return
      answered = true
      const isLatest = readChanges()[change.task.id] === change
      if (answer instanceof ApiError) {
        if (isLatest) keepChange({ task: change.task, refusal: answer.message })
      } else {
        rememberTask(answer, change)
        if (isLatest) dropChange(change.task.id)
      }
    }
  } catch (error) {
    if (isCurrent()) markDelayed()
    throw error
  } finally {
    if (answered) void refetchSubjects('tasks')
  }
}

let turn = Promise.resolve()

/** Passes run in turn, so that a task's changes reach the server in the order they were made. */
function sendInTurn() {
  const accountId = currentAccountId()
  const pass = turn.then(() => sendAll(accountId))
  turn = pass.catch(() => {})
  return pass
}

function sendOrOfferRetry() {
  sendInTurn().catch((error: unknown) => {
    if (!currentAccountId() || !isOnline()) return
    const retry = { label: 'Retry', onPress: sendOrOfferRetry }
    toast.error(`${messageOf(error)} Your change is kept on this device.`, retry)
  })
}

export function submitChange(change: Change) {
  keepChange(change)
  sendOrOfferRetry()
}

export function useTaskSync() {
  useUnsentWork('task change', Object.keys(useChanges()).length)

  useEffect(() => {
    let sending = false
    async function sendQuietly() {
      if (sending) return
      sending = true
      await sendInTurn().catch(() => {})
      sending = false
    }
    void sendQuietly()
    const retries = setInterval(sendQuietly, RETRY_EVERY_MS)
    const stops = [onNetworkChange(sendQuietly), onAppActiveChange(sendQuietly)]
    return () => {
      clearInterval(retries)
      stops.forEach((stop) => stop())
    }
  }, [])
}
