import * as z from 'zod'
import { id, isStorable, timestamp } from '../fields'
import { DOC_TYPE_LABELS, DOC_TYPES, MEDIA_KINDS } from '../vocabulary'

export const MAX_MESSAGE_LENGTH = 4000

/** In Unicode code points, so that an emoji counts once. */
export const messageLength = (body: string): number => [...body].length

const BLANK = 'Write a message first.'
const VISIBLE = /[^\s\u00ad\u200b-\u200f\u2060\u2800\u3164]/

// A code point is one or two UTF-16 units, so most bodies are settled without counting.
const fits = (body: string) =>
  body.length <= MAX_MESSAGE_LENGTH ||
  (body.length <= 2 * MAX_MESSAGE_LENGTH && messageLength(body) <= MAX_MESSAGE_LENGTH)

/** Stored exactly as typed. */
export const messageBody = z
  .string(BLANK)
  .regex(VISIBLE, BLANK)
  .refine(fits, 'A message can have at most 4,000 characters.')
  .refine(isStorable, 'Remove the invisible control character from this message.')

/** Why this text cannot be sent, or null. */
export const messageProblem = (body: string): string | null =>
  messageBody.safeParse(body).error?.issues[0]?.message ?? null

/** Never a file name, which may give an address away. */
const attachmentSchema = z.object({
  kind: z.enum([...MEDIA_KINDS, 'removed']),
  docType: z.enum(DOC_TYPES).nullable(),
})
export type Attachment = z.infer<typeof attachmentSchema>

const KIND_LABELS = { photo: 'Photo', video: 'Video', removed: 'File removed' }

/** What a bubble calls its file, and the body that attaching one prefills. */
export const attachmentLabel = ({ kind, docType }: Attachment): string =>
  kind === 'document' ? DOC_TYPE_LABELS[docType ?? 'other'] : KIND_LABELS[kind]

export const messageSchema = z.object({
  id,
  conversationId: id,
  /** From 1 and without gaps in each conversation. */
  seq: z.int(),
  senderId: id,
  body: z.string(),
  mediaId: id.nullable(),
  attachment: attachmentSchema.nullable(),
  state: z.enum(['sent', 'read']),
  createdAt: timestamp,
})
export type Message = z.infer<typeof messageSchema>

export const seqField = z.int().min(0).max(2_147_483_647)
