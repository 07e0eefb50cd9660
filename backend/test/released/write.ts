/** Writes this release's data folder, and a record of what it holds. */
import { getMediaLink } from '@offmarket/shared/api/media'
import { getTableName, is } from 'drizzle-orm'
import { PgTable } from 'drizzle-orm/pg-core'
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import manifest from '../../../package.json' with { type: 'json' }
import * as schema from '../../src/db/schema'
import { filesOfRelease, pack, serveFolder } from './folder'
import { answersTo, sha256At } from './reading'
import { addSamples } from './samples'

/** Holds events in passing between several servers. */
const MAY_BE_EMPTY = ['socket_io_attachments']

async function refuseEmptyTables({ db }) {
  const empty = []
  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    const name = getTableName(table)
    if (!MAY_BE_EMPTY.includes(name) && (await db.$count(table)) === 0) empty.push(name)
  }
  if (empty.length > 0) throw new Error(`samples.ts makes no row in ${empty.join(', ')}.`)
}

async function describe(server, { seller, investor, listing, conversation, file }) {
  const { pathname, search } = new URL(
    (await seller.call(getMediaLink, { params: { id: file.id } })).url,
  )
  const investorAnswers = await answersTo(investor, [
    '/investor/me',
    '/investor/listings',
    `/investor/conversations/${conversation.id}/messages`,
  ])
  const sellerAnswers = await answersTo(seller, [
    ...['', '/reputation'].map((part) => `/me${part}`),
    ...['/listings', '/conversations', '/tasks', '/reviews', '/invites', '/requests'],
    ...['/followers', '/follower-lists', '/address-requests'],
    ...['media', 'access', 'audience', 'log'].map((part) => `/listings/${listing.id}/${part}`),
    `/conversations/${conversation.id}/messages`,
    '/conversations?search=numbers',
  ])
  const operatorAnswers = await answersTo(
    server.operator,
    ['investors', 'reports', 'review-reports'].map((part) => `/operator/${part}`),
  )
  return {
    seller: { email: seller.email, password: seller.password, answers: sellerAnswers },
    investor: { tokens: investor.tokens(), answers: investorAnswers },
    operator: { tokens: server.operator.tokens(), answers: operatorAnswers },
    file: { link: pathname + search, sha256: await sha256At(server.url + pathname + search) },
    conversationId: conversation.id,
  }
}

/** After a clean stop only the first is read. The others wait for reuse, full of old bytes. */
async function dropSpareLogSegments(dataDir: string) {
  const folder = join(dataDir, 'database/pg_wal')
  const segments = (await readdir(folder)).filter((name) => /^[\dA-F]{24}$/.test(name)).sort()
  for (const name of segments.slice(1)) await rm(join(folder, name))
}

const { archive, contents } = filesOfRelease(manifest.version)
const dataDir = await mkdtemp(join(tmpdir(), 'offmarket-release-'))
let writtenAt: Date | undefined
const server = await serveFolder(dataDir, { now: () => writtenAt ?? new Date() })
let described
try {
  const samples = await addSamples(server)
  await refuseEmptyTables(server.ctx)
  writtenAt = new Date()
  described = await describe(server, samples)
  // Moves the log on to an empty segment, so that its history needs no packing.
  await server.ctx.db.execute('select pg_switch_wal()')
} finally {
  await server.stop()
}
await dropSpareLogSegments(dataDir)
await mkdir(dirname(archive), { recursive: true })
await pack(dataDir, archive)
await writeFile(contents, `${JSON.stringify({ writtenAt, ...described }, null, 2)}\n`)
await rm(dataDir, { recursive: true })
console.log(`Wrote ${dirname(archive)}`)
