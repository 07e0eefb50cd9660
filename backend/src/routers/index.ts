import type { PartySocket, SocketServer } from '../adapters/events'
import type { Context } from '../services/context'
import { accessRoutes } from './access'
import { accountRoutes } from './accounts'
import { appLinkRoutes } from './app-links'
import { chatEvents } from './chat-events'
import { conversationRoutes } from './conversations'
import { fileRoutes } from './files'
import { followerRoutes } from './followers'
import { inviteRoutes } from './invites'
import { investorAccountRoutes } from './investor-accounts'
import { listingRoutes } from './listings'
import { mediaRoutes } from './media'
import { operatorRoutes } from './operator'
import { reputationRoutes } from './reputation'
import type { App } from './route'
import { taskRoutes } from './tasks'
import { unsubscribeRoutes } from './unsubscribe'

export const routers: ((app: App) => unknown)[] = [
  accessRoutes,
  accountRoutes,
  appLinkRoutes,
  conversationRoutes,
  investorAccountRoutes,
  listingRoutes,
  mediaRoutes,
  fileRoutes,
  inviteRoutes,
  followerRoutes,
  reputationRoutes,
  operatorRoutes,
  taskRoutes,
  unsubscribeRoutes,
]

/** Each is called once at start, and what it returns for every socket that has signed in. */
export const socketRouters: ((ctx: Context, io: SocketServer) => (socket: PartySocket) => void)[] =
  [chatEvents]
