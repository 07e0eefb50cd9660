import type * as z from 'zod'

/** `investor` admits one who still waits for verification; `verified` does not. */
type Caller = 'public' | 'seller' | 'investor' | 'verified' | 'operator'

/** A family of records. Clients refetch a subject's reads when the server says that it changed. */
export type Subject =
  | 'account'
  | 'listings'
  | 'media'
  | 'access'
  | 'conversations'
  | 'invites'
  | 'followers'
  | 'reputation'
  | 'tasks'

export const API_PREFIX = '/api/v1'

/** One HTTP operation, declared once for the server, the OpenAPI document and both clients. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Below `API_PREFIX`, with `:name` for each of `params`. */
  path: string
  caller: Caller
  subject: Subject
  summary: string
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** Without one the operation answers 204. Fields that it does not list are never sent. */
  response?: z.ZodType
}

export const defineEndpoint = <const E extends Endpoint>(endpoint: E): E => endpoint

type Part = 'params' | 'query' | 'body'

type Sent<E extends Endpoint> = { [K in Part & keyof E]: z.input<E[K]> }

/** What a client passes. A part whose fields are all optional may be left out. */
export type RequestOf<E extends Endpoint> = Partial<Sent<E>> & {
  [K in keyof Sent<E> as Record<never, never> extends Sent<E>[K] ? never : K]: Sent<E>[K]
}

/** What a handler gets, after validation. */
export type ParsedRequest<E extends Endpoint> = { [K in Part & keyof E]: z.output<E[K]> }

export type ResponseOf<E extends Endpoint> = E extends { response: infer R } ? z.output<R> : void

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])))
}
