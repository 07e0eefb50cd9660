import { router } from 'expo-router'
import { useEffect } from 'react'
import { refetchSubjects } from '@/services/api'
import { pushChannel } from '@/services/push'
import { currentAccountId } from '@/services/session'
import { useChat } from './client'

/** Refreshes and opens the conversation that a push names. */
export function usePushedConversations() {
  const chat = useChat()
  useEffect(() => {
    // A device that cannot register still hears of messages by socket and e-mail.
    pushChannel.register().catch(() => {})
    return pushChannel.onReceive(({ recipientId, conversationId }) => {
      // A notice can outlast the sign-in that it was meant for.
      if (recipientId !== currentAccountId()) return
      void refetchSubjects('conversations')
      void chat.refresh(conversationId)
      router.navigate(`/conversation/${conversationId}`)
    })
  }, [chat])
}
