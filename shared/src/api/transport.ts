import type { Endpoint } from './endpoint'

export const REQUEST_TIMEOUT_MS = 15_000

export interface TransportRequest {
  method: Endpoint['method']
  /** From the server's root, with the query string. */
  url: string
  headers: Record<string, string>
  /** To be sent as JSON. */
  body?: unknown
  signal?: AbortSignal
}

export interface TransportResponse {
  status: number
  text: string
}

/** Resolves with any answer, whatever its status, and rejects only when none came. */
export type Transport = (request: TransportRequest) => Promise<TransportResponse>

export const fetchTransport =
  (origin = ''): Transport =>
  async ({ method, url, headers, body, signal }) => {
    const timeout = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    const response = await fetch(origin + url, {
      method,
      headers,
      body: JSON.stringify(body),
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    })
    return { status: response.status, text: await response.text() }
  }
