import type { ChatClient } from '@offmarket/shared/chat/client'
import { useEffect, useState } from 'react'
import { create } from 'zustand'
import { useInvestor } from './investor'

/** Null until the live session has loaded. */
export const useChatClient = create<ChatClient | null>(() => null)

/** Keeps a socket open while the investor is verified, so that open pages follow the server. */
export function useLiveSession() {
  const { data: investor } = useInvestor()
  const verifiedId = investor?.verified ? investor.id : null
  const [failure, setFailure] = useState<unknown>()
  // Without the socket, a page would go on showing what has been taken away.
  if (failure) throw failure

  useEffect(() => {
    if (!verifiedId) return
    const opening = import('./liveSession').then(({ openLiveSession }) => {
      const session = openLiveSession(verifiedId)
      useChatClient.setState(session.chat, true)
      return session
    }, setFailure)

    return () => {
      void opening.then((session) => {
        useChatClient.setState(null, true)
        session?.close()
      })
    }
  }, [verifiedId])
}
