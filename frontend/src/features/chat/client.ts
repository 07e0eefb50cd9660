import { createChatClient, type ChatClient } from '@offmarket/shared/chat/client'
import type { ChatState } from '@offmarket/shared/chat/state'
import { useState } from 'react'
import { useStore } from 'zustand'
import { api, refetchSubjects } from '@/services/api'
import { newId } from '@/services/ids'
import { useAccountId, useSession } from '@/services/session'
import { currentConnection } from '@/services/socket'
import { accountStorage, onAccountErased } from '@/services/storage'

let chat: ChatClient | null = null
let closing: Promise<void> | undefined

const chatOf = (selfId: string) =>
  (chat ??= createChatClient({
    role: 'seller',
    selfId,
    api,
    connection: currentConnection(),
    storage: accountStorage(selfId),
    newId,
    onInboxChange: () => void refetchSubjects('conversations'),
  }))

useSession.subscribe(({ accountId }, previous) => {
  if (accountId === previous.accountId) return
  if (chat) closing = chat.close({ signedOut: true })
  chat = null
})

// Its last save would otherwise put back what the erasure removes.
onAccountErased(() => closing)

/** The signed-in seller's chat client, opened on first use and closed when their sign-in ends. */
export function useChat(): ChatClient {
  const selfId = useAccountId()
  // Held in state, so that a last render after signing out opens no new one.
  return useState(() => chatOf(selfId))[0]
}

export const useChatState = <Slice>(select: (state: ChatState) => Slice) =>
  useStore(useChat().store, select)
