import * as api from '@offmarket/shared/api/accounts'
import { changeEmail, resendConfirmation, setPassword } from '../services/accounts/credentials'
import { deleteAccount } from '../services/accounts/deletion'
import { confirmSignInLink, requestSignInLink, signIn, signUp } from '../services/accounts/sellers'
import { refreshSession, signOut } from '../services/accounts/sessions'
import { sellerRecord } from '../services/accounts/seller-record'
import { bearerOf, route, type App } from './route'

export function accountRoutes(app: App) {
  route(app, api.signUp, ({ ctx, body, request }) => signUp(ctx, body, request.ip))
  route(app, api.signIn, ({ ctx, body, request }) => signIn(ctx, body, request.ip))
  route(app, api.requestSignInLink, ({ ctx, body, request }) =>
    requestSignInLink(ctx, body, request.ip),
  )
  route(app, api.confirmSignInLink, ({ ctx, body, request }) =>
    confirmSignInLink(ctx, { ...body, accessToken: bearerOf(request) }),
  )
  for (const prefix of ['', '/investor']) {
    const refresh = { ...api.refreshSession, path: prefix + api.refreshSession.path }
    route(app, refresh, ({ ctx, body }) => refreshSession(ctx, body.refreshToken))
    route(app, { ...api.signOut, path: prefix + api.signOut.path }, ({ ctx, body, request }) =>
      signOut(ctx, { ...body, accessToken: bearerOf(request) }),
    )
  }
  route(app, api.setPassword, ({ ctx, sessionId, body }) => setPassword(ctx, sessionId, body))
  route(app, api.changeEmail, ({ ctx, sessionId, body }) => changeEmail(ctx, sessionId, body))
  route(app, api.resendConfirmation, ({ ctx, sessionId }) => resendConfirmation(ctx, sessionId))
  route(app, api.getMe, ({ ctx, sellerId }) => sellerRecord(ctx, sellerId))
  route(app, api.deleteAccount, ({ ctx, sessionId, body }) =>
    deleteAccount(ctx, sessionId, body.password),
  )
}
