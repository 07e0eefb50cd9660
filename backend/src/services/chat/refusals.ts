import type { SendRefusal } from '@offmarket/shared/chat/events'

const final = (code: string, message: string) => ({ code, message, retryable: false })
const passing = (code: string, message: string) => ({ code, message, retryable: true })

export const REFUSALS = {
  not_found: final('not_found', 'Not sent: this conversation is not available.'),
  unverified: final('unverified', 'Not sent: the investor is no longer verified.'),
  blocked: final('blocked', 'Not sent: this conversation is blocked.'),
  seller_deleted: final('seller_deleted', 'Not sent: the seller has deleted their account.'),
  file_missing: final('file_missing', 'Not sent: the attached file is not available.'),
  id_taken: final('id_taken', 'Not sent: this id is in use. Send the message under a new one.'),
  file_not_ready: passing('file_not_ready', 'The attached file is still being prepared.'),
  rate_limited: passing('rate_limited', 'Too many messages at once. Wait a moment.'),
  unavailable: passing('unavailable', 'The server could not store this. Try again in a moment.'),
} satisfies Record<string, SendRefusal>

export const invalidEvent = (message: string): SendRefusal => final('invalid', message)
