import { pino, type DestinationStream, type Logger } from 'pino'
import type { Settings } from './settings'

export type { Logger }

/** An error and what caused it, outermost first. */
export function causeChain(error: unknown): (Error & Record<string, unknown>)[] {
  if (!(error instanceof Error)) return []
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause
  return [error as Error & Record<string, unknown>, ...causeChain(cause)]
}

const QUOTED_OR_ADDRESS = /"[^"]*"|'[^']*'|\S+@\S+/g

/** Drivers quote query parameters and addresses in their messages, so those parts are left out. */
function describeError(error: unknown) {
  const chain = causeChain(error)
  const root = chain.at(-1)
  if (!root) return { type: typeof error }
  const framesOf = ({ stack = '', message }: Error) =>
    stack.replace(message, '').match(/(?<=^ +at ).*/gm) ?? []
  return {
    type: root.name,
    code: root.code,
    constraint: root.constraint,
    // Class 42 is a fault in our SQL, whose message quotes names of tables and columns only.
    message: String(root.code).startsWith('42')
      ? root.message
      : root.message.replace(QUOTED_OR_ADDRESS, '…'),
    stack: [...new Set(chain.flatMap(framesOf))],
  }
}

const dropLine = () => {}

/** On a full disk pino's own stream ends the process, then hangs it while trying to flush. */
const standardOutput = () => process.stdout.off('error', dropLine).on('error', dropLine)

/** Log ids and counts. Never log a token, a slug, an address or what someone wrote. */
export function createLogger(level: Settings['logLevel'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, error: describeError },
    },
    destination ?? standardOutput(),
  )
}
