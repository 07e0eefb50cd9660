import { afterAll, expect } from 'vitest'
import { startTestServer } from '../support'

export * from './scene'

export let server

/** Gives the calling file a `server` of its own. */
export async function serveThisFile() {
  server = await startTestServer()
  afterAll(server.stop)
}

export const refusal = (call) =>
  call.then(
    () => expect.unreachable('The call was allowed.'),
    (error) => error,
  )

/** Any success counts as 200. A fault of the server is never an answer. */
export const statusOf = (call) =>
  call.then(
    () => 200,
    (error) => (error.status >= 400 && error.status < 500 ? error.status : Promise.reject(error)),
  )

export const orNothing = async (call) => ([403, 404].includes(await statusOf(call)) ? null : call)
