import * as api from '@offmarket/shared/api/accounts'
import { createSignOuts } from '@offmarket/shared/api/sign-outs'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { unsubscribeUrl } from '../../src/services/accounts/unsubscribe'
import { nextEvent, PASSWORD, startTestServer, tokenIn, type TestServer } from '../support'

const MINUTE = 60_000
let server: TestServer
beforeAll(
  async () =>
    void (server = await startTestServer({
      RATE_LIMIT_SCALE: '1',
      OPERATOR_EMAIL: 'operator@example.com',
    })),
)
afterAll(() => server.stop())

const post = (path, body) => server.anonymous.request('POST', path, body)
const signIn = (email, password = PASSWORD) => post('/auth/sign-in', { email, password })
const mailedToken = (email) => tokenIn(server.lastMailTo(email).text)
async function linkSignIn(email, purpose?) {
  await post('/auth/link', { email, purpose })
  return (await post('/auth/link/confirm', { token: mailedToken(email) })).body
}

describe('sellers', () => {
  test('an address is the same whatever its case and spacing', async () => {
    const { seller } = await server.signUpSeller({ email: ' Pat@Example.com ' })
    expect(seller).toMatchObject({
      email: 'pat@example.com',
      markets: ['Austin'],
      emailConfirmed: false,
    })
    expect((await signIn('PAT@example.com')).body.seller.id).toBe(seller.id)
    await expect(server.signUpSeller({ email: 'pat@example.com' })).rejects.toMatchObject({
      status: 409,
      details: { email: expect.any(String) },
    })
  })

  test('known and unknown addresses answer alike', async () => {
    const { email } = await server.signUpSeller()
    expect((await signIn(email, 'wrong')).text).toBe((await signIn('no@example.com', 'wrong')).text)
    expect((await post('/auth/link', { email })).status).toBe(204)
    expect((await post('/auth/link', { email: 'no@example.com' })).status).toBe(204)
    expect(server.mailsTo('no@example.com')).toEqual([])
  })

  test('guessing is throttled, in parallel and across a restart, until the window ends', async () => {
    const { email } = await server.signUpSeller()
    const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'wrong')))
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10)
    await server.restart()
    expect((await signIn(email)).status).toBe(429)
    server.clock.advance(16 * MINUTE)
    expect((await signIn(email)).status).toBe(200)
  })

  test('a link survives a mail scanner, works once, and lasts 15 minutes', async () => {
    const { email } = await server.signUpSeller()
    await post('/auth/link', { email })
    const link = /http\S+/.exec(server.lastMailTo(email).text)![0]
    await Promise.all([fetch(link), fetch(link)])
    const confirm = async () =>
      (await post('/auth/link/confirm', { token: mailedToken(email) })).status
    expect([await confirm(), await confirm()]).toEqual([200, 400])
    await post('/auth/link', { email })
    server.clock.advance(16 * MINUTE)
    expect(await confirm()).toBe(400)
  })

  test("the address's owner takes over an account that someone else made with it", async () => {
    const squatter = await server.signUpSeller()
    const closed = nextEvent(await squatter.connect(), 'disconnect')
    const session = await linkSignIn(squatter.email)
    await closed
    expect(session.mustSetPassword).toBe(true)
    expect((await squatter.request('GET', '/me')).status).toBe(401)
    expect((await signIn(squatter.email)).status).toBe(401)
    await server.clientWith(session).call(api.setPassword, { body: { password: 'a new password' } })
    expect((await signIn(squatter.email, 'a new password')).status).toBe(200)
  })

  test.each(['password', 'refreshToken'])(
    'confirming with the %s keeps everything',
    async (proof) => {
      const seller = await server.signUpSeller()
      const { body } = await post('/auth/link/confirm', {
        token: mailedToken(seller.email),
        [proof]: seller[proof],
      })
      expect(body.mustSetPassword).toBe(false)
      expect((await seller.request('GET', '/me')).body.emailConfirmed).toBe(true)
    },
  )

  test('a password changes with the old one or just after a link, and ends other sign-ins', async () => {
    const seller = await server.signUpSeller()
    await post('/auth/link/confirm', { token: mailedToken(seller.email), password: PASSWORD })
    const change = { password: 'another password' }
    expect((await seller.request('POST', '/auth/password', change)).status).toBe(400)
    const session = await linkSignIn(seller.email, 'reset')
    expect(session.mustSetPassword).toBe(true)
    await server.clientWith(session).call(api.setPassword, { body: change })
    expect((await seller.request('GET', '/me')).status).toBe(401)
  })

  test('correcting an address needs the password and cancels links to the old one', async () => {
    const seller = await server.signUpSeller()
    const correct = (password) =>
      seller.request('POST', '/auth/email', { email: 'right@example.com', password })
    expect(await correct('wrong')).toMatchObject({
      status: 400,
      body: { error: { details: { password: expect.any(String) } } },
    })
    expect((await correct(PASSWORD)).body.email).toBe('right@example.com')
    expect((await post('/auth/link/confirm', { token: mailedToken(seller.email) })).status).toBe(
      400,
    )
    expect(server.mailsTo('right@example.com')).toHaveLength(1)
  })

  test('a refresh whose reply was lost can be repeated, until its successor is used', async () => {
    const seller = await server.signUpSeller()
    const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken })
    const lost = await refresh(seller)
    server.clock.advance(60 * MINUTE)
    expect((await seller.request('GET', '/me')).status).toBe(401)
    expect((await refresh(seller)).body).toEqual(lost.body)
    expect((await server.clientWith(lost.body).request('GET', '/me')).status).toBe(200)
    expect((await refresh(lost.body)).status).toBe(200)
    expect((await refresh(seller)).status).toBe(401)
  })

  test("signing out ends that device's tokens and socket, and no other's", async () => {
    const seller = await server.signUpSeller()
    const other = await server.clientWith((await signIn(seller.email)).body).connect()
    const closed = nextEvent(await seller.connect(), 'disconnect')
    await seller.request('POST', '/auth/sign-out')
    await closed
    await expect(seller.connect()).rejects.toMatchObject({ data: { code: 'unauthorized' } })
    expect((await post('/auth/refresh', { refreshToken: seller.refreshToken })).status).toBe(401)
    expect(other.connected).toBe(true)
  })

  test('a sign-out made offline arrives after a restart, and leaves no token on the device', async () => {
    const seller = await server.signUpSeller()
    const disk = new Map()
    const storage = { getItem: (key) => disk.get(key) ?? null, setItem: disk.set.bind(disk) }
    await createSignOuts(server.anonymous, storage).add(seller.refreshToken)
    const [kept] = disk.values()
    expect((await post('/auth/refresh', { refreshToken: kept })).status).toBe(401)
    expect((await seller.request('GET', '/me')).status).toBe(200)

    await createSignOuts(server.anonymous, storage).deliver()
    expect((await post('/auth/refresh', { refreshToken: seller.refreshToken })).status).toBe(401)
    expect([...disk.values()]).toEqual([''])
  })
})

describe('investors', () => {
  test('ask, are declined, ask again, are verified and lose it, all on record', async () => {
    const investor = await server.signInInvestor({ returnTo: '/i/sample' })
    expect(investor.investor).toMatchObject({ verified: false, verification: 'none' })
    const ask = () =>
      investor.call(api.requestVerification, {
        body: { company: 'Sample LLC', phone: '512 555 0100' },
      })
    await ask()
    expect(server.lastMailTo('operator@example.com').text).toContain('Sample LLC')
    await server.operator.request('POST', `/operator/investors/${investor.id}/decline`, {
      basis: 'No answer',
    })
    expect((await ask()).verification).toBe('pending')

    const told = nextEvent(await investor.connect(), 'records:changed', ({ subjects }) =>
      subjects.includes('account'),
    )
    await server.verify(investor.id)
    await told
    expect(server.lastMailTo(investor.email).text).toContain('/i/sample')
    const file = await server.unverify(investor.id)
    expect(file.decisions.map(({ decision }) => decision)).toEqual([
      'declined',
      'verified',
      'removed',
    ])
    expect(await investor.call(api.getInvestorMe)).toMatchObject({
      verified: false,
      verifiedAt: null,
    })
  })

  test('each role stays on its own side', async () => {
    const [seller, investor] = [await server.signUpSeller(), await server.signInInvestor()]
    expect((await investor.request('GET', '/me')).status).toBe(403)
    expect((await seller.request('GET', '/investor/me')).status).toBe(403)
    expect(
      (await investor.request('POST', `/operator/investors/${investor.id}/verify`, { basis: 'x' }))
        .status,
    ).toBe(401)
    expect(
      (await post('/investor/auth/link/confirm', { token: mailedToken(seller.email) })).status,
    ).toBe(400)
    await expect(server.signInInvestor({ returnTo: '//example.com' })).rejects.toMatchObject({
      status: 400,
    })
  })

  test('an unsubscribe link acts on the button, not on being fetched', async () => {
    const investor = await server.signInInvestor()
    const url = unsubscribeUrl(server.ctx, investor.id, 'mailNewListings')
    const press = (target) =>
      fetch(target, {
        method: 'POST',
        body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
      })
    await fetch(url)
    expect((await press(url.replace('mailNewListings', 'mailUnreadMessages'))).status).toBe(404)
    expect((await investor.call(api.getInvestorMe)).mailNewListings).toBe(true)
    await press(url)
    expect(await investor.call(api.getInvestorMe)).toMatchObject({
      mailNewListings: false,
      mailUnreadMessages: true,
    })
  })
})
