import { hash, verify } from '@node-rs/argon2'
import { invalidField } from '../../core/errors'
import type { Context } from '../context'
import { countAttempt, forgiveAttempt } from './throttle'

const GUESSES_AT_ACCOUNT = { name: 'guesses-at-account', attempts: 10, minutes: 15 }

/** Argon2id, the library's default. Keyboards differ in how they compose accents. */
export const hashPassword = (password: string) => hash(password.normalize('NFKC'))

interface Guarded {
  email: string
  passwordHash?: string | null
}

/** Takes as long, and counts the same, whether or not there is a password to match. */
export async function isRightPassword(
  ctx: Context,
  { email, passwordHash }: Guarded,
  typed: string,
) {
  await countAttempt(ctx, GUESSES_AT_ACCOUNT, email)
  const right = passwordHash
    ? await verify(passwordHash, typed.normalize('NFKC'))
    : await hashPassword(typed).then(() => false)
  if (right) await forgiveAttempt(ctx, GUESSES_AT_ACCOUNT, email)
  return right
}

export async function requirePassword(
  ctx: Context,
  account: Guarded,
  typed: string,
  field = 'password',
) {
  if (!account.passwordHash) {
    throw invalidField(field, 'This account has no password yet. Set one through an e-mail link.')
  }
  if (!(await isRightPassword(ctx, account, typed))) {
    throw invalidField(field, 'That is not your password.')
  }
}
