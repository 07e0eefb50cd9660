import { ApiError, type ErrorBody } from '@offmarket/shared/api/errors'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { invalid } from '../core/errors'
import { causeChain } from '../core/logging'
import { sqlStateOf } from '../db/database'

const OUTAGE_CODE =
  /^(E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH|NOSPC|DQUOT|FBIG|IO)|25P03|(08|53|57|58)\w{3})$/
// The PostgreSQL driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Client has encountered a)/

const isOutage = (error: unknown) =>
  causeChain(error).some(
    ({ code, name, message, $fault }) =>
      OUTAGE_CODE.test(String(code)) ||
      OUTAGE_MESSAGE.test(message) ||
      name === 'TimeoutError' ||
      $fault === 'server',
  )

const REFUSALS: Record<number, [code: string, message: string]> = {
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', 'This request is too large.'],
  415: ['unsupported_type', 'Send the body as application/json.'],
}

export const refusalWith = (status: number) =>
  new ApiError(status, ...(REFUSALS[status] ?? ['invalid', 'This request cannot be read.']))

/** What the client is told. Only an `ApiError`'s own words are passed on. */
export function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  const status = Number(causeChain(error)[0]?.statusCode)
  if (status >= 400 && status < 500) return refusalWith(status)
  if (['22021', '22P05'].includes(sqlStateOf(error) ?? '')) {
    return invalid('The request holds a character that cannot be stored.')
  }
  return isOutage(error)
    ? new ApiError(503, 'unavailable', 'The server cannot reach its storage. Try again shortly.')
    : new ApiError(500, 'internal', 'Something went wrong on the server. Try again.')
}

export function sendFailure(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, details } = asApiError(error)
  if (status >= 500) request.log.error({ err: error }, 'A request failed')
  if (status === 503) reply.header('Retry-After', 5)
  const body: ErrorBody = { error: { code, message, details } }
  return reply.code(status).type('application/json').header('Cache-Control', 'no-store').send(body)
}
