import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto'

export const randomToken = () => randomBytes(32).toString('base64url')

/** Tokens are stored only as this, so a copy of the database signs nobody in. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url')

/** `purpose` keeps a signature that was made for one use from serving another. */
export const sign = (key: string, purpose: string, content: string) =>
  createHmac('sha256', key).update(`${purpose}\n${content}`).digest('base64url')

export const isSameSecret = (given: string, expected: string) =>
  timingSafeEqual(Buffer.from(hashToken(given)), Buffer.from(hashToken(expected)))
