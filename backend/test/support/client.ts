import * as accounts from '@offmarket/shared/api/accounts'
import { createApiClient, type ApiClient } from '@offmarket/shared/api/client'
import { API_PREFIX } from '@offmarket/shared/api/endpoint'
import { unverifyInvestor, verifyInvestor } from '@offmarket/shared/api/operator'
import { randomUUID } from 'node:crypto'
import { io, type Socket } from 'socket.io-client'

export const PASSWORD = 'correct horse battery'

export const tokenIn = (text: string) => /#token=([\w-]+)/.exec(text)![1]!

/** The next `event` whose payload passes `test`. Call it before what causes the event. */
export const nextEvent = (
  socket: Socket,
  event: string,
  test: (payload: never) => boolean = () => true,
) =>
  new Promise<never>((resolve) => {
    socket.on(event, function listener(received: unknown) {
      const payload = received as never
      if (!test(payload)) return
      socket.off(event, listener)
      resolve(payload)
    })
  })

interface Target {
  url: string
  operatorToken: string
  /** The newest mail to an address. */
  lastMailTo(address: string): Promise<{ text: string }> | { text: string }
}

/** Ways to act on a server as each kind of user, over real HTTP and sockets. */
export function clientsOf({ url, operatorToken, lastMailTo }: Target) {
  const sockets: Socket[] = []

  function clientWith(tokens = { accessToken: '', refreshToken: '' }) {
    let held = {
      accountId: 'test',
      accessToken: tokens.accessToken,
      refreshToken: tokens.refreshToken,
    }
    const send = (method: string, path: string, headers: object, body?: unknown) =>
      fetch(url + path, { method, headers: { ...headers }, body: JSON.stringify(body) })
    const api: ApiClient = createApiClient({
      refreshPath: accounts.refreshSession.path,
      credentials: { read: () => held, write: (renewed) => void (held = renewed), expire() {} },
      async transport(request) {
        const response = await send(request.method, request.url, request.headers, request.body)
        return { status: response.status, text: await response.text() }
      },
    })
    return {
      /** Typed. Renews its token as the apps do, and rejects with an `ApiError`. */
      call: api.call,
      tokens: () => held,
      /** Raw, below /api/v1. Never rejects, and never renews. */
      async request(method: string, path: string, body?: unknown) {
        const headers = {
          ...(held.accessToken && { Authorization: `Bearer ${held.accessToken}` }),
          ...(body !== undefined && { 'Content-Type': 'application/json' }),
        }
        const response = await send(method, API_PREFIX + path, headers, body)
        const text = await response.text()
        return {
          status: response.status,
          headers: response.headers,
          text,
          body: text ? JSON.parse(text) : undefined,
        }
      },
      renew: () => api.renewAccessToken(held.accessToken),
      connect(origin = url) {
        const socket = io(origin, {
          auth: { token: held.accessToken },
          transports: ['websocket'],
          forceNew: true,
          reconnection: false,
        })
        sockets.push(socket)
        return new Promise<Socket>((resolve, reject) => {
          socket.once('connect', () => resolve(socket)).once('connect_error', reject)
        })
      },
    }
  }

  const anonymous = clientWith()
  const operator = clientWith({ accessToken: operatorToken, refreshToken: 'none' })
  const address = (role: string) => `${role}-${randomUUID().slice(0, 8)}@example.com`
  const decision = (id: string) => ({ params: { id }, body: { basis: 'Sample check' } })
  const verify = (id: string) => operator.call(verifyInvestor, decision(id))

  async function signUpSeller(fields = {}) {
    const body = {
      email: address('seller'),
      password: PASSWORD,
      displayName: 'Sam Seller',
      sellerType: 'wholesaler' as const,
      city: 'Austin',
      ...fields,
    }
    const session = await anonymous.call(accounts.signUp, { body })
    return { ...clientWith(session), ...session, ...body, id: session.seller.id }
  }

  async function signInInvestor(fields = {}) {
    const body = { email: address('investor'), displayName: 'Ivy Investor', ...fields }
    await anonymous.call(accounts.requestInvestorLink, { body })
    const token = tokenIn((await lastMailTo(body.email)).text)
    const session = await anonymous.call(accounts.confirmInvestorLink, { body: { token } })
    return { ...clientWith(session), ...session, ...body, id: session.investor.id }
  }

  return {
    anonymous,
    operator,
    clientWith,
    signUpSeller,
    signInInvestor,
    async verifiedInvestor(fields = {}) {
      const investor = await signInInvestor(fields)
      await verify(investor.id)
      return investor
    },
    verify,
    unverify: (id: string) => operator.call(unverifyInvestor, decision(id)),
    closeSockets: () => sockets.splice(0).forEach((socket) => socket.close()),
  }
}

type Clients = ReturnType<typeof clientsOf>
export type TestClient = Clients['anonymous']
export type TestSeller = Awaited<ReturnType<Clients['signUpSeller']>>
export type TestInvestor = Awaited<ReturnType<Clients['signInInvestor']>>
