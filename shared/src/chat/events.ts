import * as z from 'zod'
import type { Subject } from '../api/endpoint'
import { id } from '../fields'
import { messageBody, seqField, type Message } from './message'

export const sendEventSchema = z.object({
  id,
  conversationId: id,
  body: messageBody,
  mediaId: id.nullish(),
})
type SendEvent = z.infer<typeof sendEventSchema>

export const readEventSchema = z.object({ conversationId: id, seq: seqField })
export type ReadEvent = z.infer<typeof readEventSchema>

export interface SendRefusal {
  code: string
  message: string
  /** Whether the same message may be accepted later without anyone doing anything. */
  retryable: boolean
}

/** `id` is null only when the event carried none that could be echoed. */
export type SendAck = { id: string; message: Message } | { id: string | null; error: SendRefusal }

export interface ConversationUpdate {
  conversationId: string
  lastMessageAt: string
  /** The receiver's own count. */
  unread: number
  messages: Message[]
}

export interface ServerEvents {
  'message:ack': (ack: SendAck) => void
  'conversation:update': (update: ConversationUpdate) => void
  'message:read': (read: ReadEvent & { readerId: string }) => void
  'conversation:blocked': (change: { conversationId: string; blocked: boolean }) => void
  'records:changed': (change: { subjects: Subject[] }) => void
}

export interface ClientEvents {
  'message:send': (message: SendEvent) => void
  'message:read': (read: ReadEvent, done?: (result: { error?: SendRefusal }) => void) => void
}
