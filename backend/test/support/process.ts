import { simpleParser } from 'mailparser'
import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { clientsOf } from './client'

type Inbox = {
  lastMailTo(address: string): Promise<{ subject: string; text: string; link: string }>
}

export const FROM_SOURCE = ['--import', 'tsx', join(import.meta.dirname, '../../src/cli/main.ts')]

/**
 * `offmarket serve` as a child process. `command` is what follows `node` to start it.
 * With SMTP_URL, `inbox` says what arrived.
 */
export async function startProduct(
  command: string[],
  dataDir: string,
  settings: Record<string, string> = {},
  inbox?: Inbox,
) {
  const env = {
    ...process.env,
    DATABASE_URL: '',
    PORT: '0',
    RATE_LIMIT_SCALE: '1000',
    DATA_DIR: dataDir,
    ...settings,
  }
  let output = ''

  async function launch() {
    const child = spawn(process.execPath, [...command, 'serve'], { env })
    const exited = once(child, 'close')
    output = ''
    await new Promise<void>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => {
          output += chunk
          if (chunk.includes('is running at')) resolve()
        })
      }
      void exited.then(([code]) => reject(new Error(`The server exited with ${code}:\n${output}`)))
    })
    const url = await readFile(join(dataDir, 'server-url'), 'utf8')
    env.PORT = new URL(url).port
    return { child, exited, url }
  }

  let running = await launch()

  /** Resolves with the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    running.child.kill(signal)
    return (await running.exited)[0]
  }

  async function mailsTo(address: string) {
    const folder = join(dataDir, 'mail')
    const names = (await readdir(folder).catch(() => [])).filter((name) => name.endsWith('.eml'))
    const sources = await Promise.all(
      // The erasing job may take one away in between.
      names.sort().map((name) => readFile(join(folder, name), 'utf8').catch(() => '')),
    )
    const own = sources.filter((source) => source.includes(`${address.toLowerCase()}`))
    const mails = await Promise.all(own.map((source) => simpleParser(source)))
    return mails
      .filter(({ to }) => [to].flat()[0]?.text === address.toLowerCase())
      .map(({ subject = '', text = '' }) => ({
        subject,
        text,
        link: /https?:\/\/\S+/.exec(text)?.[0] ?? '',
      }))
  }
  async function cliWith(overrides: Record<string, string>, ...args: string[]) {
    const options = { env: { ...env, ...overrides } }
    return (await promisify(execFile)(process.execPath, [...command, ...args], options)).stdout
  }

  const lastMailTo =
    inbox?.lastMailTo ?? (async (address: string) => (await mailsTo(address)).at(-1)!)
  const operatorToken =
    settings.OPERATOR_TOKEN ?? (await readFile(join(dataDir, 'operator-token'), 'utf8')).trim()

  return {
    ...clientsOf({ url: running.url, operatorToken, lastMailTo }),
    url: running.url,
    dataDir,
    env,
    child: () => running.child,
    output: () => output,
    mailsTo,
    lastMailTo,
    /** Runs another `offmarket` command with the same settings, and resolves with what it printed. */
    cli: (...args: string[]) => cliWith({}, ...args),
    cliWith,
    stop,
    async restart(whileDown?: () => Promise<unknown>, signal?: NodeJS.Signals) {
      await stop(signal)
      await whileDown?.()
      running = await launch()
    },
  }
}

export type Product = Awaited<ReturnType<typeof startProduct>>
