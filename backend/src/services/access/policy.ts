/**
 * Who sees what. Every rule is a SQL condition, so one statement of it serves details, lists,
 * counts and audiences alike. The listing rules read the `listings` row of the query that uses them.
 */
import type { ApprovalState } from '@offmarket/shared/api/access'
import type { AudienceReason, HiddenReason } from '@offmarket/shared/api/audience'
import { LIVE_STATUSES } from '@offmarket/shared/vocabulary'
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { invites, listings, media } from '../../db/schema'

/** A known id, or a column of the surrounding query. */
export type Party = string | SQLWrapper

// Drizzle drops table names from the top level of a selected expression; nesting keeps them.
const condition = (inner: SQL) => sql<boolean>`(${inner})`

/**
 * Keeps a rule a look-up for each row that reaches it. Left free, the planner turns its tests into
 * joins or hashes that read every investor, follow or conversation on the server.
 */
export const perRow = <Value>(rule: SQL<Value>) => sql<Value>`(${sql`select ${rule}`})`

export const isVerified = (investor: Party) =>
  condition(sql`exists (select from investors p_i where p_i.id = ${investor} and p_i.verified)`)

/**
 * The same answer for a foreign key, which always names an investor. Counts of thousands use it:
 * it reads the short index of the unverified in place of each investor's row.
 */
export const refersToVerified = (investor: SQLWrapper) =>
  condition(
    sql`not exists (select from investors p_i where p_i.id = ${investor} and not p_i.verified)`,
  )

export const isBlocked = (seller: Party, investor: Party) =>
  condition(sql`exists (select from blocks p_b
    where p_b.seller_id = ${seller} and p_b.investor_id = ${investor})`)

/** Whether an investor named by a foreign key counts in a seller's own lists and totals. */
export const isInGoodStanding = (seller: Party, investor: SQLWrapper) =>
  condition(sql`${refersToVerified(investor)} and not ${isBlocked(seller, investor)}`)

const isOpenAccount = (seller: Party) =>
  sql`exists (select from sellers p_s where p_s.id = ${seller} and p_s.deleted_at is null)`

/** The floor under every other rule. */
export const mayDealWith = (seller: Party, investor: Party) =>
  condition(sql`${isVerified(investor)} and not ${isBlocked(seller, investor)}
    and ${isOpenAccount(seller)}`)

export const isInConversation = (seller: Party, investor: Party) =>
  condition(sql`exists (select from conversations p_c where p_c.seller_id = ${seller}
    and p_c.investor_id = ${investor} and p_c.answered_at is not null)`)

export const isFollower = (seller: Party, investor: Party) =>
  condition(sql`exists (select from follows p_f
    where p_f.seller_id = ${seller} and p_f.investor_id = ${investor})`)

/** Reads the `invites` row of the query that uses it. */
export const inviteIsLive = (now: Date) =>
  condition(sql`${invites.revokedAt} is null
    and (${invites.expiresAt} is null or ${invites.expiresAt} > ${now.toISOString()})`)

const liveLinksOf = (investor: Party, now: Date, which: SQL) =>
  sql`(select ${invites.listingId} from invite_joins p_j
    join ${invites} on ${invites.id} = p_j.invite_id
    where p_j.investor_id = ${investor} and ${inviteIsLive(now)} and ${which})`

/** With `in`, one investor's links are read once for any number of listings. */
export const holdsListingLink = (investor: Party, now: Date) =>
  condition(
    sql`${listings.id} in ${liveLinksOf(
      investor,
      now,
      sql`${invites.listingId} is not null and p_j.state = 'joined'`,
    )}`,
  )

type NarrowingMode = 'only' | 'except'

const isNamedInPerson = (investor: Party, mode: NarrowingMode) =>
  sql`exists (select from narrowed_people p_n where p_n.listing_id = ${listings.id}
    and p_n.mode = ${mode} and p_n.investor_id = ${investor})`

const isNamedByList = (investor: Party, mode: NarrowingMode) =>
  sql`exists (select from narrowed_lists p_l
    join follower_list_members p_m on p_m.list_id = p_l.list_id
    where p_l.listing_id = ${listings.id} and p_l.mode = ${mode} and p_m.investor_id = ${investor})`

const isOnOffer = (investor: Party) =>
  sql`(${inArray(listings.status, LIVE_STATUSES)} or (${listings.status} = 'sold'
    and (not ${listings.buyerOnly} or ${listings.buyerId} is not distinct from ${investor})
    and exists (select from conversations p_c
      where p_c.listing_id = ${listings.id} and p_c.investor_id = ${investor})))`

const isAdmitted = (seller: Party, investor: Party, now: Date) =>
  sql`case ${listings.visibility}
    when 'private' then ${isInConversation(seller, investor)}
    when 'followers' then ${isFollower(seller, investor)}
    when 'link_only' then ${holdsListingLink(investor, now)}
    else false end`

/** The seller keeps future private listings from this investor. */
export const hasPrivateLimit = (seller: Party, investor: Party) =>
  condition(sql`exists (select from private_limits p_p
    where p_p.seller_id = ${seller} and p_p.investor_id = ${investor})`)

const isKeptPrivate = (investor: Party) =>
  sql`(${listings.visibility} = 'private' and exists (select from private_limits p_p
    where p_p.seller_id = ${listings.sellerId} and p_p.investor_id = ${investor}
    and ${listings.id} <> all (p_p.open_listing_ids)))`

/** The tests that an investor must all pass, each under the name of its failure. */
const listingTests = (
  investor: Party,
  now: Date,
  seller: Party = listings.sellerId,
): Record<HiddenReason, SQL> => ({
  unverified: isVerified(investor),
  blocked: sql`not ${isBlocked(seller, investor)}`,
  not_on_offer: sql`(${isOpenAccount(seller)} and ${isOnOffer(investor)})`,
  not_admitted: isAdmitted(seller, investor, now),
  excepted: sql`not ${isNamedInPerson(investor, 'except')} and not ${isNamedByList(investor, 'except')}`,
  kept_private: sql`not ${isKeptPrivate(investor)}`,
  // Membership outlasts an unfollow so that "except" holds, but the seller no longer sees it.
  not_chosen: sql`(not ${listings.narrowed} or ${isNamedInPerson(investor, 'only')}
    or (${isNamedByList(investor, 'only')} and ${isFollower(seller, investor)}))`,
})

const testsBut = (waived: HiddenReason[], investor: Party, now: Date) =>
  Object.entries(listingTests(investor, now)).filter(
    ([reason]) => !waived.includes(reason as HiddenReason),
  )

/** `supposing` waives tests, to answer "what would they see if ...". Never waive one for a read. */
export function seesListing(investor: Party, now: Date, supposing: HiddenReason[] = []) {
  const tests = testsBut(supposing, investor, now).map(([, test]) => test)
  return perRow(condition(sql.join(tests, sql` and `)))
}

/** For going through one seller's listings: what depends on the two people alone is asked once. */
export function seesListingOf(sellerId: string, investorId: string, now: Date) {
  const tests = Object.values(listingTests(investorId, now, sellerId))
  return condition(sql`${listings.sellerId} = ${sellerId}
    and ${perRow(condition(sql.join(tests, sql` and `)))}`)
}

/** The first test that fails, or null when they see the listing. For the seller's eyes. */
export function hiddenReason(investor: Party, now: Date, supposing: HiddenReason[] = []) {
  const cases = testsBut(supposing, investor, now).map(
    ([reason, test]) => sql`when not (${test}) then ${reason}`,
  )
  return perRow(sql<HiddenReason | null>`case ${sql.join(cases, sql` `)} end`)
}

/** Why those who see a listing see it. */
export const audienceReason = (investor: Party) =>
  sql<AudienceReason>`(${sql`case
    when ${listings.status} = 'sold' and ${listings.buyerId} = ${investor} then 'buyer'
    when ${listings.visibility} = 'private' then 'in_conversation'
    when ${listings.visibility} = 'followers' then 'follower'
    else 'link' end`})`

/** Hidden from this person in particular, rather than through a list or a visibility. */
export const isHiddenByName = (investor: Party) =>
  condition(sql`${isNamedInPerson(investor, 'except')} or ${isKeptPrivate(investor)}`)

/** A private listing that only the seller's answer, and any hiding by name, keep from them. */
export const awaitsFirstAnswer = (investor: Party, now: Date) =>
  condition(sql`${listings.visibility} = 'private' and not ${isNamedByList(investor, 'except')}
    and ${seesListing(investor, now, ['not_admitted', 'excepted', 'kept_private'])}`)

export const approvalOf = (investor: Party) =>
  sql<ApprovalState | null>`(${sql`select p_a.state from approvals p_a
    where p_a.listing_id = ${listings.id} and p_a.investor_id = ${investor}`})`

const isApproved = (investor: Party) => sql`${approvalOf(investor)} is not distinct from 'approved'`

/** Whether one who sees the listing also gets its street, postal code, pin and file names. */
export const seesAddress = (investor: Party) =>
  condition(sql`${listings.addressAudience} = 'audience' or ${isApproved(investor)}`)

export const seesProfile = (seller: Party, investor: Party, now: Date) =>
  condition(sql`${mayDealWith(seller, investor)} and (${isFollower(seller, investor)}
    or exists (select from conversations p_c
      where p_c.seller_id = ${seller} and p_c.investor_id = ${investor})
    or exists ${liveLinksOf(
      investor,
      now,
      sql`${invites.sellerId} = ${seller} and p_j.state in ('opened', 'joined')`,
    )})`)

// Only the seller's own message opens a file, whatever id an investor's message may name.
const wasSentTo = (investor: Party) =>
  sql`exists (select from messages p_g join conversations p_c on p_c.id = p_g.conversation_id
    where p_g.media_id = ${media.id} and p_g.sender_id = ${media.sellerId}
    and p_c.investor_id = ${investor})`

/** Reads the `media` row of the query that uses it. */
export const seesFile = (investor: Party, now: Date) =>
  condition(sql`${media.uploadState} = 'ready' and case
    when ${media.listingId} is not null then exists (select from ${listings}
      where ${listings.id} = ${media.listingId} and ${seesListing(investor, now)}
      and (${media.audience} = 'audience' or ${wasSentTo(investor)}
        or (${media.audience} = 'approved' and ${isApproved(investor)})))
    when ${media.conversationId} is not null
      then ${mayDealWith(media.sellerId, investor)} and ${wasSentTo(investor)}
    else ${seesProfile(media.sellerId, investor, now)} and exists (select from sellers p_s
      where p_s.id = ${media.sellerId} and p_s.photo_media_id = ${media.id})
    end`)

/** Everyone whom any of a seller's listings could admit. */
export const contactsOf = (seller: Party) =>
  sql`(select p_f.investor_id from follows p_f where p_f.seller_id = ${seller}
    union select p_c.investor_id from conversations p_c where p_c.seller_id = ${seller}
    union select p_j.investor_id from invite_joins p_j join invites p_v on p_v.id = p_j.invite_id
      where p_v.seller_id = ${seller} and p_j.state <> 'waiting_verification')`

/** Whether the seller may be told this investor's name. */
export const isKnownTo = (seller: Party, investor: Party) =>
  condition(sql`${isFollower(seller, investor)} or ${isBlocked(seller, investor)}
    or exists (select from conversations p_c
      where p_c.seller_id = ${seller} and p_c.investor_id = ${investor})
    or exists (select from invite_joins p_j join invites p_v on p_v.id = p_j.invite_id
      where p_v.seller_id = ${seller} and p_j.investor_id = ${investor}
      and p_j.state <> 'waiting_verification')
    or exists (select from reviews p_r
      where p_r.seller_id = ${seller} and p_r.investor_id = ${investor})`)

/** The sellers whose listings could admit an investor: where a search for them starts. */
export const sellersKnownBy = (investor: Party) =>
  sql`(select p_f.seller_id from follows p_f where p_f.investor_id = ${investor}
    union select p_c.seller_id from conversations p_c where p_c.investor_id = ${investor}
    union select p_v.seller_id from invite_joins p_j join invites p_v on p_v.id = p_j.invite_id
      where p_j.investor_id = ${investor})`
