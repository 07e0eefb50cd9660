import { useEffect } from 'react'
import { useChatService } from '@/features/chat'
import { useRecentConversations } from '@/features/inbox'
import { useUploadQueue } from '@/features/media'
import { currentConnection } from '@/services/socket'

/** Runs for as long as one account is signed in, whichever screen is open. */
export function SignedInServices() {
  useEffect(() => void currentConnection(), [])
  useChatService(useRecentConversations())
  useUploadQueue()

  return null
}
