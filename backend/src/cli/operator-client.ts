import type { ApiClient } from '@offmarket/shared/api/client'
import { ApiError } from '@offmarket/shared/api/errors'
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { operatorTokenOf, operatorTokenPath } from '../core/data-folder'
import { originOf, readSettings, SetupError, type Settings } from '../core/settings'
import { clientWithToken } from './token-client'

/** How this program is called, for hints: a checkout has it only as an npm script. */
export const COMMAND =
  process.env.npm_package_name === 'offmarket' ? 'npm run offmarket --' : 'offmarket'

/** Where the running server notes its address for the operator's commands. */
export const serverUrlPath = (settings: Settings) => join(settings.dataDir, 'server-url')

/** Commands go through the running server: it holds the embedded database, and the sockets. */
export async function connectAsOperator(): Promise<ApiClient['call']> {
  const settings = readSettings(process.env)
  if (!settings.operatorToken && !existsSync(operatorTokenPath(settings))) {
    throw new SetupError(
      `No server has run in ${settings.dataDir}. Start one, or give this command its DATA_DIR or OPERATOR_TOKEN.`,
    )
  }
  const accessToken = await operatorTokenOf(settings)
  const configured = originOf(settings.host, settings.port)
  const url =
    process.env.PORT && settings.port > 0
      ? configured
      : await readFile(serverUrlPath(settings), 'utf8').catch(() => configured)

  const client = clientWithToken(url, accessToken)
  return (...args) =>
    client.call(...args).catch((error: unknown) => {
      const status = error instanceof ApiError ? error.status : undefined
      if (status === 0) throw new SetupError(`No server answers at ${url}. Start it first.`)
      if (status === 401) throw new SetupError(`The server at ${url} has another OPERATOR_TOKEN.`)
      throw error
    })
}

/** What users typed must not steer the operator's terminal, or pose as another line. */
export const printable = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ')
