import { API_PREFIX, fillPath, type Endpoint, type RequestOf, type ResponseOf } from './endpoint'
import { ApiError, type ErrorBody } from './errors'
import type { Transport, TransportRequest, TransportResponse } from './transport'

interface Tokens {
  accessToken: string
  refreshToken: string
}

export interface Credentials extends Tokens {
  /** The seller's or investor's id. A request is never repeated under another account. */
  accountId: string
}

export interface CredentialStore {
  /** What is stored now, which another browser tab may have renewed. */
  read(): Credentials | null
  write(credentials: Credentials): void | Promise<void>
  /** The server has ended this sign-in. */
  expire(): void
  /** Keeps two browser tabs from renewing at once. */
  exclusively?<Result>(renew: () => Promise<Result>): Promise<Result>
}

interface ClientOptions {
  transport: Transport
  credentials: CredentialStore
  /** Below `API_PREFIX`. Takes `{refreshToken}` and answers with both new tokens. */
  refreshPath: string
  /** Hears of every failed call, with the endpoint's path pattern rather than its ids. */
  onFailure?(endpoint: Endpoint, error: ApiError): void
}

/** The request may be left out when all of it is optional. */
export type RequestArgs<E extends Endpoint, Options> =
  Record<never, never> extends RequestOf<E>
    ? [request?: RequestOf<E>, options?: Options]
    : [request: RequestOf<E>, options?: Options]

export interface ApiClient {
  /** Rejects with an `ApiError`, whose status is 0 when no answer came. */
  call<E extends Endpoint>(
    endpoint: E,
    ...args: RequestArgs<E, { signal?: AbortSignal }>
  ): Promise<ResponseOf<E>>
  /** The stored access token, or null when signed out. */
  accessToken(): string | null
  /**
   * A token to replace one that the server refused. Rejects with status 401 when the sign-in has
   * ended, and with a retryable error when the server cannot say.
   */
  renewAccessToken(refused: string): Promise<string>
}

export interface RequestParts {
  params?: Record<string, unknown>
  query?: Record<string, unknown>
  body?: unknown
}

const signedOut = () => new ApiError(401, 'signed_out', 'Your sign-in has ended. Sign in again.')

const noAnswer = () =>
  new ApiError(0, 'no_answer', 'The server did not answer. Check your connection and try again.')

const unreadable = () =>
  new ApiError(502, 'bad_answer', 'The server is having trouble. Try again in a moment.')

function urlOf(path: string, { params, query = {} }: RequestParts): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value]
      .flat()
      .flatMap((item) => (item == null ? [] : [[name, String(item)] as [string, string]])),
  )
  const search = new URLSearchParams(pairs).toString()
  return API_PREFIX + fillPath(path, params) + (search && `?${search}`)
}

/** A proxy or a Wi-Fi sign-in page can answer in the server's place; that is never a refusal. */
function contentOf({ status, text }: TransportResponse): unknown {
  if (status === 204) return undefined
  let content: Partial<ErrorBody> | null
  try {
    content = JSON.parse(text)
  } catch {
    throw unreadable()
  }
  if (status < 300) return content
  const error = content?.error
  if (typeof error?.code !== 'string') throw unreadable()
  throw new ApiError(status, error.code, error.message, error.details)
}

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401

export function createApiClient(options: ClientOptions): ApiClient {
  const { transport, credentials, refreshPath, onFailure } = options
  const renewals = new Map<string, Promise<string>>()

  async function send(request: Omit<TransportRequest, 'headers'>, token?: string) {
    const headers = {
      ...(request.body !== undefined && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    }
    const response = await transport({ ...request, headers }).catch(() => {
      throw noAnswer()
    })
    return contentOf(response)
  }

  function storedFor(accountId: string): Credentials {
    const stored = credentials.read()
    if (stored?.accountId !== accountId) throw signedOut()
    return stored
  }

  async function exchange(accountId: string, refused: string): Promise<string> {
    const { accessToken, refreshToken } = storedFor(accountId)
    if (accessToken !== refused) return accessToken

    const request = {
      method: 'POST',
      url: API_PREFIX + refreshPath,
      body: { refreshToken },
    } as const
    const tokens = (await send(request).catch((error: unknown) => {
      if (!isUnauthorized(error)) throw error
    })) as Tokens | undefined

    // A sign-out, a new sign-in or another tab's renewal may have come in the meantime.
    const latest = storedFor(accountId)
    if (latest.refreshToken !== refreshToken) return latest.accessToken
    if (!tokens) {
      credentials.expire()
      throw signedOut()
    }
    await credentials.write({
      accountId,
      accessToken: tokens.accessToken,
      refreshToken: tokens.refreshToken,
    })
    return tokens.accessToken
  }

  function renew(accountId: string, refused: string): Promise<string> {
    let renewal = renewals.get(refused)
    if (!renewal) {
      const run = () => exchange(accountId, refused)
      renewal = (credentials.exclusively?.(run) ?? run()).finally(() => renewals.delete(refused))
      renewals.set(refused, renewal)
    }
    return renewal
  }

  async function perform(endpoint: Endpoint, parts: RequestParts, signal?: AbortSignal) {
    const body = parts.body ?? (endpoint.body && {})
    const request = { method: endpoint.method, url: urlOf(endpoint.path, parts), body, signal }
    if (endpoint.caller === 'public') return send(request)

    const stored = credentials.read()
    if (!stored) throw signedOut()
    const content = await send(request, stored.accessToken).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) throw error
      return send(request, await renew(stored.accountId, stored.accessToken))
    })
    // A slow answer must not land in the cache of the next account, which opens before its sign-in.
    if (content !== undefined) storedFor(stored.accountId)
    return content
  }

  return {
    async call<E extends Endpoint>(
      endpoint: E,
      ...[request, callOptions]: RequestArgs<E, { signal?: AbortSignal }>
    ) {
      const signal = callOptions?.signal
      try {
        return (await perform(endpoint, (request ?? {}) as RequestParts, signal)) as ResponseOf<E>
      } catch (error) {
        if (error instanceof ApiError && !signal?.aborted) onFailure?.(endpoint, error)
        throw error
      }
    },
    accessToken: () => credentials.read()?.accessToken ?? null,
    async renewAccessToken(refused) {
      const stored = credentials.read()
      if (!stored) throw signedOut()
      return renew(stored.accountId, refused)
    },
  }
}
