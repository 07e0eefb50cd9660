import { invalidateSubjects } from '@offmarket/shared/api/queries'
import { openSocket, type Connection } from '@offmarket/shared/chat/socket'
import { api, queryClient } from './api'
import { onAppActiveChange } from './appState'
import { isOnline, onNetworkChange } from './network'
import { SERVER_ORIGIN } from './server'
import { useSession } from './session'

let connection: Connection | null = null

/** The signed-in account's one socket, opened on first use and closed when its sign-in ends. */
export function currentConnection(): Connection {
  if (connection) return connection
  connection = openSocket({ url: SERVER_ORIGIN, api, online: isOnline() })
  connection.socket.on(
    'records:changed',
    ({ subjects }) => void invalidateSubjects(queryClient, subjects),
  )
  // Nothing is replayed after a gap, so any read may be out of date.
  connection.socket.on('connect', () => void queryClient.invalidateQueries())
  return connection
}

useSession.subscribe(({ accountId }, previous) => {
  if (accountId === previous.accountId) return
  connection?.close()
  connection = null
})
onNetworkChange((online) => connection?.setOnline(online))
onAppActiveChange((active) => active && connection?.wake())
