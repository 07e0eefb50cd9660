/** Every data folder that a release wrote must open with today's code, and be whole. */
import { signIn } from '@offmarket/shared/api/accounts'
import { readdirSync } from 'node:fs'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { say } from '../support/chat'
import { filesOfRelease, serveFolder, unpack } from './folder'
import { answersTo, sha256At } from './reading'

const versions = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name))

const expectAnswers = async (client, { answers }) =>
  expect(await answersTo(client, Object.keys(answers))).toMatchObject(answers)

test.each(versions)('the data folder of release %s is whole, and takes writes', async (version) => {
  const { archive, contents } = filesOfRelease(version)
  const held = JSON.parse(await readFile(contents, 'utf8'))
  const dataDir = await mkdtemp(join(tmpdir(), 'offmarket-released-'))
  onTestFinished(() => rm(dataDir, { recursive: true }))
  await unpack(archive, dataDir)
  // The clock stands where it stood, so that no sign-in or link has expired.
  const server = await serveFolder(dataDir, { now: () => new Date(held.writtenAt) })
  onTestFinished(() => server.stop())

  const investor = server.clientWith(held.investor.tokens)
  await investor.renew()
  await expectAnswers(investor, held.investor)
  const { email, password } = held.seller
  const seller = server.clientWith(
    await server.anonymous.call(signIn, { body: { email, password } }),
  )
  await expectAnswers(seller, held.seller)
  await expectAnswers(server.clientWith(held.operator.tokens), held.operator)
  expect(await sha256At(server.url + held.file.link)).toBe(held.file.sha256)

  const { items } = held.seller.answers[`/conversations/${held.conversationId}/messages`]
  expect(await say(investor, held.conversationId)).toMatchObject({ seq: items.length + 1 })
})
