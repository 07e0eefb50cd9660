import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { createApiClient } from '@offmarket/shared/api/client'
import { createChatClient } from '@offmarket/shared/chat/client'
import { openSocket } from '@offmarket/shared/chat/socket'

/** A phone or browser running the real API client, socket and chat client on a disk of its own. */
export function startDevice({ role, credentials, url, transport, resendAfterMs = 5000 }) {
  const disk = new Map()
  const api = createApiClient({
    transport,
    refreshPath: '/auth/refresh',
    credentials: {
      read: () => credentials,
      write: (renewed) => void Object.assign(credentials, renewed),
      expire: () => undefined,
    },
  })

  function launch() {
    const app = { killed: false }
    const storage = {
      getItem: async (key) => disk.get(key) ?? null,
      async setItem(key, value) {
        await sleep(1)
        if (!app.killed) disk.set(key, value)
      },
    }
    const connection = openSocket({ url, api })
    const selfId = credentials.accountId
    const options = { role, selfId, api, connection, storage, resendAfterMs, newId: randomUUID }
    return Object.assign(app, { connection, chat: createChatClient(options) })
  }

  const device = {
    api,
    app: launch(),
    rows: (conversationId) =>
      device.app.chat.timeline(device.app.chat.store.getState(), conversationId),
    /** The ids of the unsent messages that would outlive the app. */
    storedIds: () =>
      JSON.parse(disk.get(`chat.unsent.${credentials.accountId}`) ?? '{}').data?.outbox.map(
        (entry) => entry.id,
      ) ?? [],
    /** Nothing more reaches the disk, not even what is being written. */
    kill() {
      device.app.killed = true
      device.app.connection.close()
      void device.app.chat.close()
    },
    relaunch() {
      device.kill()
      device.app = launch()
    },
  }
  return device
}
