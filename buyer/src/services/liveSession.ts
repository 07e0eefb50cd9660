import { invalidateSubjects } from '@offmarket/shared/api/queries'
import { createChatClient } from '@offmarket/shared/chat/client'
import { openSocket } from '@offmarket/shared/chat/socket'
import { onlineManager } from '@tanstack/react-query'
import { v4 as newId } from 'uuid'
import { api, queryClient } from './api'

/** One verified investor's socket and chat client. Loaded on demand, as it is a third of the script. */
export function openLiveSession(investorId: string) {
  const connection = openSocket({ url: location.origin, api, online: navigator.onLine })
  const chat = createChatClient({
    role: 'investor',
    selfId: investorId,
    api,
    connection,
    storage: localStorage,
    newId,
    onInboxChange: () => void invalidateSubjects(queryClient, ['conversations']),
  })

  connection.socket
    .on('records:changed', ({ subjects }) => void invalidateSubjects(queryClient, subjects))
    // Nothing is replayed, so anything may have changed while the socket was down.
    .on('connect', () => void queryClient.invalidateQueries())
    // The server closes the socket when verification or the sign-in ends.
    .on('disconnect', () => void invalidateSubjects(queryClient, ['account']))

  const onVisibility = () => (document.hidden ? void chat.flush() : connection.wake())
  document.addEventListener('visibilitychange', onVisibility)
  const stopWatchingNetwork = onlineManager.subscribe(connection.setOnline)

  return {
    chat,
    close() {
      document.removeEventListener('visibilitychange', onVisibility)
      stopWatchingNetwork()
      void chat.close()
      connection.close()
    },
  }
}
