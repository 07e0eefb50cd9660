/** Random histories, each step a burst of simultaneous requests, checked against a recount in SQL. */
import { getMe } from '@offmarket/shared/api/accounts'
import { getOwnInvite } from '@offmarket/shared/api/invites'
import { listReviewReports } from '@offmarket/shared/api/review-reports'
import { listReviews } from '@offmarket/shared/api/reviews'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { publishedListing, setStatus } from '../support/listings'
import {
  answered,
  confirm,
  DAY,
  figuresOf,
  investors,
  review,
  server,
  serveThisFile,
} from './support'

await serveThisFile()

const HISTORIES = Number(process.env.REPUTATION_HISTORIES ?? 3)
const SEED = Number(process.env.REPUTATION_SEED ?? 6)
const [BURSTS, AT_ONCE] = [14, 8]

const pick = (items, roll) => items[roll % items.length]
const move = ({ seller, listing }, status, extra = {}) =>
  seller.request('POST', `/listings/${listing.id}/status`, { status, ...extra })
const twice = (send) => Promise.all([send(), send()])

/** Any of them may be refused. `written` and `reported` are the ids known before the burst. */
const REQUESTS = {
  review: ({ person, seller, listing, roll }) =>
    twice(() =>
      review(person, seller, { listingId: roll % 4 ? listing.id : null, rating: 1 + (roll % 5) }),
    ),
  reply: ({ seller, written }) =>
    written &&
    twice(() => seller.request('POST', `/reviews/${written}/reply`, { reply: 'Thanks.' })),
  report: ({ seller, written }) =>
    written &&
    twice(() => seller.request('POST', `/reviews/${written}/report`, { reason: 'Unfair' })),
  settle: ({ reported, roll }) =>
    reported &&
    twice(() =>
      server.operator.request('POST', `/operator/review-reports/${reported}/close`, {
        outcome: 'Read.',
        remove: roll % 4 > 0,
      }),
    ),
  sell: (step) => twice(() => move(step, 'sold', { buyerId: step.person.id })),
  rename: ({ seller, listing, person }) =>
    seller.request('PATCH', `/listings/${listing.id}/sale`, { buyerId: person.id }),
  confirm: ({ people, listing }) => Promise.all(people.map((person) => confirm(person, listing))),
  deny: ({ person, listing }) =>
    person.request('POST', `/investor/listings/${listing.id}/deny-purchase`),
  remove: async (step) => [
    await move(step, 'withdrawn'),
    await step.seller.request('DELETE', `/listings/${step.listing.id}`),
  ],
  follow: ({ person, link }) =>
    twice(() => person.request('POST', `/investor/invites/${link.slug}/join`)),
  unfollow: ({ person, seller }) =>
    person.request('DELETE', `/investor/sellers/${seller.id}/follow`),
  block: ({ person, seller, roll }) =>
    seller.request(roll % 3 ? 'DELETE' : 'POST', `/investors/${person.id}/block`),
  verify: ({ person, roll }) =>
    server.operator.request(
      'POST',
      `/operator/investors/${person.id}/${roll % 4 ? 'verify' : 'unverify'}`,
      { basis: 'Checked' },
    ),
}
const WEIGHTS = {
  review: 6,
  sell: 3,
  confirm: 3,
  reply: 2,
  report: 2,
  settle: 2,
  follow: 2,
  verify: 2,
}
const KINDS = Object.keys(REQUESTS).flatMap((kind) => Array(WEIGHTS[kind] ?? 1).fill(kind))

async function recount(sellerId, months) {
  const { rows } = await server.ctx.db.execute(sql`
    with sold as (select * from listings where seller_id = ${sellerId} and status = 'sold'),
    confirmed as (select * from sold where buyer_confirmed_at is not null),
    shown as (select r.*, exists (select from confirmed c where c.buyer_id = r.investor_id
        and c.id = coalesce(r.listing_key, c.id)) as badged
      from reviews r where seller_id = ${sellerId} and removed_at is null),
    latest as (select distinct on (investor_id) rating from shown
      order by investor_id, created_at desc, id desc)
    select json_build_object(
      'reviewCount', (select count(*) from shown),
      'ratingAvg', (select coalesce(round(avg(rating), 1), 0) from shown),
      'starCounts', array(select (select count(*) from shown where rating = n) from generate_series(1, 5) n),
      'reviewerCount', (select count(*) from latest),
      'reviewerRating', (select coalesce(round(avg(rating), 1), 0) from latest),
      'confirmedReviewCount', (select count(*) from shown where badged),
      'unansweredReviewCount', (select count(*) from shown where reply is null),
      'dealsClosed', (select count(*) from sold),
      'dealsConfirmed', (select count(*) from confirmed),
      'confirmingBuyerCount', (select count(distinct buyer_id) from confirmed),
      'followerCount', (select count(*) from follows join investors i on i.id = investor_id
        where seller_id = ${sellerId} and i.verified
        and i.id not in (select investor_id from blocks where seller_id = ${sellerId})),
      'months', array(select json_build_object('month', m,
        'reviews', (select count(*) from shown where to_char(created_at at time zone 'UTC', 'YYYY-MM') = m),
        'deals', (select count(*) from sold where to_char(sold_at at time zone 'UTC', 'YYYY-MM') = m))
        from json_array_elements_text(${JSON.stringify(months)}::text::json) m)
    ) as figures`)
  return rows[0].figures
}

function lastTwelveMonths() {
  const month = new Date(server.clock.now().toISOString().slice(0, 7))
  month.setUTCMonth(month.getUTCMonth() - 12)
  return Array.from({ length: 12 }, () =>
    new Date(month.setUTCMonth(month.getUTCMonth() + 1)).toISOString().slice(0, 7),
  )
}

async function newWorld() {
  const seller = await server.signUpSeller()
  const people = await investors(3)
  const listings = await Promise.all([1, 2, 3, 4].map(() => publishedListing(seller)))
  for (const { id } of listings) {
    await Promise.all(people.map((person) => answered(seller, person, id)))
    await setStatus(seller, id, 'under_contract')
  }
  return { seller, people, listings, link: await seller.call(getOwnInvite, { body: {} }) }
}

const reached = new Set()

async function play(bursts) {
  const world = await newWorld()
  const { seller, people, listings } = world
  for (const [days, requests] of bursts) {
    server.clock.advance(days * DAY)
    await Promise.all([seller, ...people].map((client) => client.renew()))
    const reviews = (await seller.call(listReviews)).items
    const reports = (await server.operator.call(listReviewReports)).items.filter(
      ({ sellerId }) => sellerId === seller.id,
    )
    await Promise.all(
      requests.map(async ([kind, who, which, roll]) => {
        const answers = await REQUESTS[kind]({
          ...world,
          roll,
          person: pick(people, who),
          listing: pick(listings, which),
          written: pick(reviews, which)?.id,
          reported: pick(reports, which)?.id,
        })
        for (const { status, text } of [answers ?? []].flat()) {
          expect(status, `${kind}: ${text}`).toBeLessThan(500)
          if (status < 300) reached.add(kind)
        }
      }),
    )

    const { followerCount, ...figures } = await recount(seller.id, lastTwelveMonths())
    const { ratingAvg, reviewCount, dealsClosed } = figures
    expect(await figuresOf(seller)).toMatchObject(figures)
    expect(await seller.call(getMe)).toMatchObject({
      followerCount,
      ratingAvg,
      reviewCount,
      dealsClosed,
    })
    const countOf = async (query) => (await seller.call(listReviews, { query })).items.length
    const stars = 1 + (days % 5)
    expect(await countOf({ stars })).toBe(figures.starCounts[stars - 1])
    expect(await countOf({ confirmedBuyer: true })).toBe(figures.confirmedReviewCount)
    expect(await countOf({ unanswered: true })).toBe(figures.unansweredReviewCount)
  }
}

const exactly = (count, item) => fc.array(item, { minLength: count, maxLength: count })
const roll = fc.noBias(fc.nat(2 ** 20))
const request = fc.tuple(fc.noBias(fc.constantFrom(...KINDS)), roll, roll, roll)
const history = exactly(BURSTS, fc.tuple(fc.noBias(fc.nat(70)), exactly(AT_ONCE, request)))

test('every stored figure equals a recount', { timeout: HISTORIES * 60_000 }, async () => {
  await fc.assert(fc.asyncProperty(history, play), {
    seed: SEED,
    numRuns: HISTORIES,
    endOnFailure: true,
  })
  // Agreement would be easy if everything were refused.
  expect([...reached]).toEqual(expect.arrayContaining(Object.keys(WEIGHTS)))
})
