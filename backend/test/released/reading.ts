/** What a server holds, as its API tells it. Unlike a list of rows, this outlives a migration. */
import { createHash } from 'node:crypto'
import type { TestClient } from '../support/client'

/** Drops links, which name the server's port. */
const withoutLinks = (_key: string, value: unknown) =>
  typeof value === 'string' && value.startsWith('http') ? undefined : value

export async function answersTo(client: TestClient, paths: string[]) {
  const answers: Record<string, unknown> = {}
  for (const path of paths) {
    const { status, text } = await client.request('GET', path)
    if (status !== 200) throw new Error(`GET ${path} answered ${status}: ${text}`)
    answers[path] = JSON.parse(text, withoutLinks)
  }
  return answers
}

export async function sha256At(url: string) {
  const response = await fetch(url)
  if (!response.ok) throw new Error(`${url} answered ${response.status}`)
  return createHash('sha256')
    .update(Buffer.from(await response.arrayBuffer()))
    .digest('hex')
}
