import type { Conversation } from '@offmarket/shared/api/conversations'
import { newestSeq, type ChatState } from '@offmarket/shared/chat/state'
import type { UploadQueue } from '@offmarket/shared/chat/uploads'
import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { onAppActiveChange } from '@/services/appState'
import { useOnline } from '@/services/network'
import { useUnsentWork } from '@/services/unsentWork'
import { useChat, useChatState } from './client'

const KEPT_READY = 10

/** Leaves out what the server refused for good, whose conversation may be hidden. */
const countUnsent = ({ outbox }: ChatState) =>
  outbox.filter(({ failure }) => !failure || ['timeout', 'upload'].includes(failure.code)).length

/** Runs while a seller is signed in, and keeps the `recent` conversations ready to open offline. */
export function useChatService(recent: Conversation[], uploads: UploadQueue) {
  const chat = useChat()
  const online = useOnline()
  const ready = useChatState((state) => state.ready)
  useUnsentWork('message', useChatState(countUnsent))

  useEffect(() => onAppActiveChange((active) => void (active || chat.flush())), [chat])
  useEffect(() => chat.followUploads(uploads), [chat, uploads])

  useEffect(() => {
    if (!ready || !online) return
    for (const { id, lastSeq } of recent.slice(0, KEPT_READY)) {
      if (newestSeq(chat.thread(id)) < lastSeq) void chat.refresh(id)
    }
  }, [chat, ready, online, recent])
}

function unsentByConversation({ drafts, outbox }: ChatState) {
  const unsent: Record<string, 'draft' | 'sending' | 'failed'> = {}
  for (const [id, draft] of Object.entries(drafts)) if (draft.trim()) unsent[id] = 'draft'
  for (const { conversationId, failure } of outbox) {
    if (unsent[conversationId] !== 'failed') unsent[conversationId] = failure ? 'failed' : 'sending'
  }
  return unsent
}

export const useIsSending = (id: string) =>
  useChatState(({ outbox }) =>
    outbox.some((entry) => entry.conversationId === id && !entry.failure),
  )

export const useUnsentByConversation = () => useChatState(useShallow(unsentByConversation))
