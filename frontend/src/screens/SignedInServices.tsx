import { useEffect } from 'react'
import { useChatService, usePushedConversations } from '@/features/chat'
import { hasEdit, useDraftSync } from '@/features/drafts'
import { useRecentConversations } from '@/features/inbox'
import { chatUploads, resumeUploads, useUploadQueue } from '@/features/media'
import { useTaskReminders, useTaskSync } from '@/features/tasks'
import { currentConnection } from '@/services/socket'

/** Runs for as long as one account is signed in, whichever screen is open. */
export function SignedInServices() {
  useEffect(() => void currentConnection(), [])
  useChatService(useRecentConversations(), chatUploads)
  usePushedConversations()
  useUploadQueue(hasEdit)
  useDraftSync(resumeUploads)
  useTaskSync()
  useTaskReminders()

  return null
}
