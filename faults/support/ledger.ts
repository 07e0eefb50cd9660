import { setTimeout as sleep } from 'node:timers/promises'
import { expect } from 'vitest'
import { scope, until } from './run'
import { WRITERS } from './writers'

const RETRY_MS = 100
/** All that a user may be told during a fault. */
const CLEAR = ['no connection', 'unavailable']

function outcomeOf(error) {
  if (error.status === 0 || error.cause?.code) return 'no connection'
  return error.code === 'unavailable' && error.message
    ? error.code
    : `${error.code}: ${error.message}`
}

/**
 * Keeps sellers and investors writing, each repeating a write under its id until it is
 * acknowledged, as the apps do. An acknowledged write is never sent again, so a loss stays visible.
 */
export async function startLoad(product, { pairs = 3 } = {}) {
  const people = Array.from({ length: pairs }, async () => {
    const pair = {
      seller: await product.signUpSeller(),
      investor: await product.verifiedInvestor(),
    }
    return Promise.all(WRITERS.map((start) => start(pair)))
  })
  const writers = (await Promise.all(people)).flat(2).map((writer) => ({ ...writer, ledger: [] }))
  const failures: Record<string, Record<string, number>> = {}
  let state = 'writing'

  async function keepWriting({ kind, next, ledger, pauseMs }) {
    while (state === 'writing') {
      const attempt = next(ledger)
      for (let done = false; !done && state !== 'abandoned';) {
        try {
          ledger.push(await attempt())
          done = true
        } catch (error) {
          const counts = (failures[kind] ??= {})
          counts[outcomeOf(error)] = (counts[outcomeOf(error)] ?? 0) + 1
        }
        await sleep(done ? pauseMs : RETRY_MS)
      }
    }
  }
  let running = writers.length
  for (const writer of writers) void keepWriting(writer).then(() => running--)
  scope.defer(() => (state = 'abandoned'))

  const refusals = (kind: string) => failures[kind]?.unavailable ?? 0
  const unclear = () =>
    Object.entries(failures).flatMap(([kind, counts]) =>
      Object.keys(counts).flatMap((outcome) =>
        CLEAR.includes(outcome) ? [] : `${kind} ${outcome}`,
      ),
    )
  const waitFor = (done: () => boolean) =>
    until(() => (expect(unclear()).toEqual([]), done())).catch((error) => {
      console.log(failures)
      throw error
    })

  /** Waits until every writer of these kinds, or of all, has had a further write acknowledged. */
  async function served(...kinds: string[]) {
    const watched = writers.filter(({ kind }) => kinds.length === 0 || kinds.includes(kind))
    const before = watched.map(({ ledger }) => ledger.length)
    await waitFor(() => watched.every(({ ledger }, n) => ledger.length > before[n]))
  }
  await served()

  return {
    served,
    /** Waits until a further write of each kind has been refused as `unavailable`. */
    refused(...kinds: string[]) {
      const before = kinds.map(refusals)
      return waitFor(() => kinds.every((kind, n) => refusals(kind) > before[n]))
    },
    /** Lets the writes under way finish, then compares what is stored with what was acknowledged. */
    async audit(title: string) {
      state = 'finishing'
      await waitFor(() => running === 0)
      const acknowledged: Record<string, number> = {}
      for (const { kind, ledger, stored, expected = (all) => all } of writers) {
        expect(await stored(), kind).toEqual(expected(ledger))
        acknowledged[kind] = (acknowledged[kind] ?? 0) + ledger.length
      }
      console.log(`${title}: none lost or doubled\n${JSON.stringify({ acknowledged, failures })}`)
    },
  }
}
