import { getMediaLink } from '@offmarket/shared/api/media'
import { mkdtemp, readdir, readFile, rm, truncate } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { createBucket } from '../support/bucket'
import { answeredConversation, say } from '../support/chat'
import { createPostgresDatabase, queryOnce } from '../support/database'
import { pdfOf } from '../support/files'
import { publishedListing } from '../support/listings'
import { uploadDocument } from '../support/media'
import { FROM_SOURCE, startProduct } from '../support/process'

/** Rows, files and keys. Of jobs, only those that wait a day: the others run while this is read. */
async function contentsOf(backup: string) {
  const lines = (await readFile(join(backup, 'database.jsonl'), 'utf8')).trim().split('\n')
  const rows = lines.flatMap((line) => {
    const { table, rows = [] } = JSON.parse(line)
    const kept = rows.filter((row) => table !== 'pgboss.job' || row.name === 'tidy-files')
    return kept.map((row) => `${table} ${JSON.stringify(row)}`)
  })
  const files = {}
  for (const entry of await readdir(backup, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || entry.name === 'database.jsonl') continue
    files[entry.name] = await readFile(join(entry.parentPath, entry.name), 'base64')
  }
  return { rows: rows.sort(), files }
}

async function postgresAndStore() {
  const database = await createPostgresDatabase()
  onTestFinished(database.drop)
  return { DATABASE_URL: database.url, ...(process.env.TEST_S3_ENDPOINT && (await createBucket())) }
}

const ROUTE = process.env.DATABASE_URL ? ['PostgreSQL', 'embedded'] : ['embedded']

test(
  `an installation moves whole from embedded to ${ROUTE.join(' to ')}`,
  { timeout: 400_000 },
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'offmarket-backup-'))
    onTestFinished(() => rm(folder, { recursive: true }))
    async function serve(dataDir: string, settings = {}) {
      const product = await startProduct(FROM_SOURCE, dataDir, settings)
      onTestFinished(async () => void (await product.stop()))
      return product
    }

    const first = await serve(join(folder, 'first'))
    const seller = await first.signUpSeller({ displayName: 'Zoë "Q" \\ O\'Neil \u2028🏠' })
    const investor = await first.verifiedInvestor()
    const listing = await publishedListing(seller, {
      visibility: 'link_only',
      askingPrice: 10 ** 10,
    })
    const bytes = await pdfOf()
    const document = await uploadDocument(seller, listing.id, { bytes })
    const link = await seller.call(getMediaLink, { params: { id: document.id } })
    const conversation = await answeredConversation(seller, investor, listing.id)

    let source = first
    for (const [leg, database] of ROUTE.entries()) {
      const [before, after] = [join(folder, `before-${leg}`), join(folder, `after-${leg}`)]
      await source.cli('backup', before)
      if (leg === 0) await expect(source.cli('restore', before)).rejects.toThrow('a new folder')
      await source.stop()
      const storage = database === 'PostgreSQL' ? await postgresAndStore() : {}
      const target = { DATA_DIR: join(folder, `moved-${leg}`), ...storage }
      await first.cliWith(target, 'restore', before)
      await first.cliWith(target, 'backup', after)
      const contents = await contentsOf(before)
      expect(await contentsOf(after)).toEqual(contents)
      const { '.gitignore': keptFromGit, ...files } = contents.files
      expect(atob(keptFromGit)).toBe('*\n')
      expect(Object.keys(files)).toHaveLength(4)
      expect(contents.rows.filter((row) => row.includes('tidy-files'))).toHaveLength(2)

      source = await serve(target.DATA_DIR, target)
      const me = await source.clientWith(seller).request('GET', '/me')
      expect(me.body.displayName).toBe(seller.seller.displayName)
      const fetched = await fetch(link.url.replace(first.url, source.url))
      expect(Buffer.from(await fetched.arrayBuffer())).toEqual(bytes)
      expect((await say(source.clientWith(investor), conversation.id)).seq).toBe(3 + leg)
      expect(
        (await source.clientWith(first.operator.tokens()).request('GET', '/operator/investors'))
          .status,
      ).toBe(200)

      if (database !== 'PostgreSQL') continue
      await expect(source.cli('restore', before)).rejects.toThrow('has accounts already')
      const dump = join(after, 'database.jsonl')
      await truncate(dump, (await readFile(dump)).length - 20)
      const empty = { DATA_DIR: join(folder, 'empty'), ...(await postgresAndStore()) }
      await expect(first.cliWith(empty, 'restore', after)).rejects.toThrow('damaged')
      expect((await queryOnce(empty.DATABASE_URL, 'select from accounts')).rowCount).toBe(0)
    }
  },
)
