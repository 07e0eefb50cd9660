import { getInvestorListing } from '@offmarket/shared/api/access'
import { invalidateSubjects, queryKeyOf } from '@offmarket/shared/api/queries'
import { createChatClient } from '@offmarket/shared/chat/client'
import { openSocket } from '@offmarket/shared/chat/socket'
import { onlineManager } from '@tanstack/react-query'
import { v4 as newId } from 'uuid'
import { api, queryClient } from './api'

/** One verified investor's socket and chat client. Loaded on demand, to keep the first load small. */
export function openLiveSession(investorId: string) {
  const connection = openSocket({ url: location.origin, api, online: navigator.onLine })
  const chat = createChatClient({
    role: 'investor',
    selfId: investorId,
    api,
    connection,
    storage: localStorage,
    keepsRecent: false,
    newId,
    onInboxChange: () => void invalidateSubjects(queryClient, ['conversations']),
  })

  // A page that is not open must not flash what has since been taken away when it is next opened.
  // A read that is turned off, as a listing's is in a hidden tab, is inactive too.
  const forgetClosedPages = () => queryClient.removeQueries({ type: 'inactive' })
  function onSocketLost() {
    queryClient.removeQueries({ type: 'inactive', queryKey: queryKeyOf(getInvestorListing) })
    // The server closes or refuses the socket when verification or the sign-in has ended.
    void invalidateSubjects(queryClient, ['account'])
  }

  connection.socket
    .on('records:changed', ({ subjects }) => {
      forgetClosedPages()
      void invalidateSubjects(queryClient, subjects)
    })
    // Nothing is replayed, so anything may have changed while the socket was down.
    .on('connect', () => {
      forgetClosedPages()
      void queryClient.invalidateQueries()
    })
    .on('disconnect', onSocketLost)
    .on('connect_error', onSocketLost)

  const onVisibility = () => (document.hidden ? void chat.flush() : connection.wake())
  document.addEventListener('visibilitychange', onVisibility)
  const stopWatchingNetwork = onlineManager.subscribe(connection.setOnline)

  return {
    chat,
    close() {
      document.removeEventListener('visibilitychange', onVisibility)
      stopWatchingNetwork()
      forgetClosedPages()
      connection.socket.off('disconnect', onSocketLost)
      void chat.close()
      connection.close()
    },
  }
}
