import * as z from 'zod'

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u

export const isStorable = (value: string): boolean => !UNSTORABLE.test(value)

/** Typed text, trimmed, that may be empty. */
export const text = (maxLength: number) =>
  z
    .string('Enter text here.')
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine(isStorable, 'Remove the invisible control character from this text.')

export const requiredText = (maxLength: number, whenEmpty: string) =>
  z.string(whenEmpty).trim().min(1, whenEmpty).pipe(text(maxLength))

const BAD_EMAIL = 'Enter an e-mail address, like name@example.com.'

export const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: BAD_EMAIL }).regex(/@.+\./, BAD_EMAIL))

/** Lower-cased, so that ids compare in JavaScript as they do in the database. */
export const id = z.guid('This is not a valid id.').toLowerCase()

export const idParams = z.object({ id })

/** A time in a response. */
export const timestamp = z.iso.datetime()

/** A time in a request: any offset is accepted and stored as UTC. */
export const timeInput = z.iso
  .datetime({ offset: true, error: 'Enter a date and time, like 2027-03-01T09:00:00Z.' })
  .refine((value) => value >= '1971' && value < '3000', 'Enter a date in this century.')
  .transform((value) => new Date(value).toISOString())

/** A `true` or `false` in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()])
