import { refreshSession } from '@offmarket/shared/api/accounts'
import { createApiClient, type ApiClient } from '@offmarket/shared/api/client'

/** An API client for a command, which ends long before its token would need renewing. */
export const clientWithToken = (origin: string, accessToken: string): ApiClient =>
  createApiClient({
    refreshPath: refreshSession.path,
    credentials: {
      read: () => ({ accountId: 'command', accessToken, refreshToken: 'none' }),
      write() {},
      expire() {},
    },
    async transport({ url, method, headers, body }) {
      const response = await fetch(origin + url, { method, headers, body: JSON.stringify(body) })
      return { status: response.status, text: await response.text() }
    },
  })
