import { askForAddress } from '@offmarket/shared/api/access'
import { changeListingAccess } from '@offmarket/shared/api/audience'
import { reportConversation } from '@offmarket/shared/api/conversations'
import { API_PREFIX } from '@offmarket/shared/api/endpoint'
import { changeListMembers, createFollowerList } from '@offmarket/shared/api/followers'
import { blockInvestor } from '@offmarket/shared/api/investor-sheet'
import { createInvite } from '@offmarket/shared/api/invites'
import { listRequests } from '@offmarket/shared/api/join-requests'
import { getInvestorMediaLink } from '@offmarket/shared/api/media'
import { writeReview } from '@offmarket/shared/api/reviews'
import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'
import { uploadDocument } from '../support/media'
import { NAMES_NOTHING, routeTable } from './route-table'
import { ask, followedSeller, join, publish, say, server, serveThisFile } from './support'

await serveThisFile()

/** Every word that an outsider must never be sent carries this. */
const SECRET = 'Zzsecret'

const { body: openApi } = await server.anonymous.request('GET', '/openapi.json')
const routes = Object.entries(openApi.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security = [] }]) => ({
      name: `${method.toUpperCase()} ${path.replace(API_PREFIX, '')}`,
      role: Object.keys(security[0] ?? {})[0],
    })),
  )
  // Signing out ends the walker's sign-in, so it comes last.
  .sort(
    (one, other) => Number(one.name.endsWith('sign-out')) - Number(other.name.endsWith('sign-out')),
  )

/** A seller with one of everything, and two former insiders who have since been shut out. */
async function sellerWithSecrets() {
  const { seller, followers } = await followedSeller(
    server,
    `${SECRET} Insider`,
    'Unverified',
    'Blocked',
  )
  const [insider, unverified, blocked] = followers
  const listing = await publish(seller, {
    visibility: 'followers',
    title: `${SECRET} title`,
    addressLine: `1 ${SECRET} St`,
    description: SECRET,
  })
  const params = { id: listing.id }
  const document = await uploadDocument(seller, listing.id, { fileName: `${SECRET}.pdf` })
  const conversation = await ask(insider, listing, `${SECRET} offer`)
  for (const former of [unverified, blocked])
    await say(seller, await ask(former, listing), 'Have a look.', document.id)
  await seller.call(changeListingAccess, { params, body: { address: 'approved' } })
  await insider.call(askForAddress, { params })

  const invite = await seller.call(createInvite, {
    body: { target: 'listing', listingId: listing.id, label: SECRET, needsApproval: true },
  })
  await join(await server.verifiedInvestor({ displayName: `${SECRET} Waiting` }), invite)
  const list = await seller.call(createFollowerList, { body: { name: SECRET } })
  await seller.call(changeListMembers, { params: { id: list.id }, body: { add: [insider.id] } })
  const report = await seller.call(reportConversation, {
    params: { id: conversation.id },
    body: { reason: SECRET },
  })
  const review = await unverified.call(writeReview, {
    body: { sellerId: seller.id, rating: 4, text: SECRET },
  })
  const task = randomUUID()
  await seller.request('PUT', `/tasks/${task}`, { title: SECRET, listingId: listing.id })
  const { url } = await blocked.call(getInvestorMediaLink, { params: { id: document.id } })
  await server.unverify(unverified.id)
  await seller.call(blockInvestor, { params: { id: blocked.id } })

  const their = {
    seller: seller.id,
    email: seller.email,
    investor: insider.id,
    listing: listing.id,
    document: document.id,
    conversation: conversation.id,
    invite: invite.id,
    slug: listing.shareSlug,
    request: (await seller.call(listRequests)).items[0].id,
    list: list.id,
    report: report.id,
    review: review.id,
    task,
    // Issued while its holder could still open the document.
    ticket: new URL(url).searchParams.get('ticket'),
    visitor: randomUUID(),
  }
  const secrets = [SECRET, seller.email, insider.email, invite.slug, document.storageKey]
  return { seller, their, secrets, unverified, blocked }
}

const nobodys = (their) => ({
  ...Object.fromEntries(Object.keys(their).map((name) => [name, randomUUID()])),
  email: 'nobody@example.com',
  slug: randomUUID().replaceAll('-', ''),
})

function send(client, name: string, { query, body, ...params }) {
  const [method, pattern] = name.split(' ')
  const path = pattern.replace(
    /\{(\w+)\}/g,
    (_, param) => params[param] ?? expect.unreachable(`${name} needs ${param}`),
  )
  return client.request(method, `${path}?${new URLSearchParams(query)}`, body)
}

let scene
beforeAll(async () => void (scene = await sellerWithSecrets()))

async function sellersOwnView() {
  const { listing, invite, conversation, task } = scene.their
  const ofListing = ['', '/access', '/audience', '/log', '/media'].map(
    (part) => `/listings/${listing}${part}`,
  )
  const paths = [
    ...ofListing,
    `/invites/${invite}`,
    `/conversations/${conversation}`,
    `/tasks/${task}`,
    '/followers',
    '/follower-lists',
    '/requests',
  ]
  const answers = await Promise.all(paths.map((path) => scene.seller.request('GET', path)))
  return answers.map(({ text }) => text.replace(/ticket=[^"]+/g, ''))
}

test('the table covers every route in the OpenAPI document', () => {
  const covered = Object.keys(routeTable(scene.their))
  expect(routes.map(({ name }) => name).filter((name) => !covered.includes(name))).toEqual([])
})

test.each([
  ['a stranger', undefined, () => server.anonymous],
  ['another seller', 'seller', () => server.signUpSeller()],
  ['an unverified investor', 'investor', () => scene.unverified],
  ['a blocked investor', 'investor', () => scene.blocked],
])('%s learns nothing and changes nothing on any route', async (_, ownRole, signIn) => {
  const client = await signIn()
  const before = await sellersOwnView()

  for (const { name, role } of routes) {
    const entry = routeTable(scene.their)[name] ?? NAMES_NOTHING
    const answer = await send(client, name, entry)
    const told = `${name} answered ${answer.status} ${answer.text}`
    expect.soft(answer.status, told).toBeLessThan(500)
    expect
      .soft(
        scene.secrets.filter((secret) => answer.text.includes(secret)),
        told,
      )
      .toEqual([])

    if (role && role !== ownRole) expect.soft([401, 403], told).toContain(answer.status)
    else if (entry !== NAMES_NOTHING) {
      // A request that is refused as malformed has not reached the guard.
      expect.soft(answer.status, told).not.toBe(400)
      if (entry.differs) continue
      const missing = await send(client, name, routeTable(nobodys(scene.their))[name])
      expect.soft([answer.status, answer.body], name).toEqual([missing.status, missing.body])
    }
  }
  expect(await sellersOwnView()).toEqual(before)
})
