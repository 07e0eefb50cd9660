/**
 * Whole audiences of the `listings` row of the query that uses them. Where to look is decided
 * here, which only saves work: the policy decides who is in.
 */
import type { HiddenReason } from '@offmarket/shared/api/audience'
import { LIVE_STATUSES } from '@offmarket/shared/vocabulary'
import { inArray, sql, type SQL } from 'drizzle-orm'
import { listings } from '../../db/schema'
import { hiddenReason, isInGoodStanding, seesListing, type Party } from './policy'

const namedAs = (mode: 'only' | 'except') =>
  sql`select a_n.investor_id as id from narrowed_people a_n
      where a_n.listing_id = ${listings.id} and a_n.mode = ${mode}
    union select a_m.investor_id from narrowed_lists a_l
      join follower_list_members a_m on a_m.list_id = a_l.list_id
      where a_l.listing_id = ${listings.id} and a_l.mode = ${mode}`

const followersOf = (seller: Party) =>
  sql`select a_f.investor_id as id from follows a_f where a_f.seller_id = ${seller}`

const answeredBy = (seller: Party) =>
  sql`select distinct a_c.investor_id as id from conversations a_c
    where a_c.seller_id = ${seller} and a_c.answered_at is not null`

/** Names the smallest group that is sure to hold the whole audience. */
function groupOf(supposing: HiddenReason[]) {
  const tested = (reason: HiddenReason) => sql.raw(String(!supposing.includes(reason)))
  return sql`case
    when ${tested('not_on_offer')} and ${listings.status} = 'sold' then 'wrote'
    when ${tested('not_on_offer')} and not ${inArray(listings.status, LIVE_STATUSES)} then 'nobody'
    when ${tested('not_chosen')} and ${listings.narrowed} then 'chosen'
    else ${listings.visibility} end`
}

/** Everyone who might be in the audience, once each, as a subquery with one column, `id`. */
export function candidatesOf(supposing: HiddenReason[] = []) {
  const groups = {
    followers: followersOf(listings.sellerId),
    private: answeredBy(listings.sellerId),
    link_only: sql`select distinct a_j.investor_id as id from invite_joins a_j
      join invites a_v on a_v.id = a_j.invite_id where a_v.listing_id = ${listings.id}`,
    wrote: sql`select a_c.investor_id as id from conversations a_c
      where a_c.listing_id = ${listings.id}`,
    chosen: namedAs('only'),
  }
  const branches = Object.entries(groups).map(
    ([name, people]) =>
      sql`select a_g.id from (${people}) a_g where ${groupOf(supposing)} = ${name}`,
  )
  return sql`(${sql.join(branches, sql` union all `)})`
}

/** The audience, as a subquery with one column, `id`. */
export const audienceOf = (now: Date, supposing: HiddenReason[] = []) =>
  sql`(select a_w.id from ${candidatesOf(supposing)} a_w
    where ${seesListing(sql`a_w.id`, now, supposing)})`

/**
 * How many `audienceOf` holds, for a listing of this seller. All followers, or all who are in a
 * conversation, are counted once for the whole query, and each listing subtracts its exceptions.
 */
export function audienceSize(sellerId: string, now: Date, supposing: HiddenReason[] = []) {
  const person = sql`a_p.id`
  const sizeOf = (group: SQL) => sql`(select count(*) from (${group}) a_p
    where ${isInGoodStanding(sellerId, person)})`
  const exceptions = sql`(select count(*) from (${namedAs('except')}
      union select a_k.investor_id from private_limits a_k
      where a_k.seller_id = ${sellerId} and ${listings.visibility} = 'private') a_p
    where ${hiddenReason(person, now, supposing)} in ('excepted', 'kept_private'))`
  const group = groupOf(supposing)
  const size = sql`case when ${group} in ('followers', 'private')
    then case ${group} when 'followers' then ${sizeOf(followersOf(sellerId))}
      else ${sizeOf(answeredBy(sellerId))} end - ${exceptions}
    else (select count(*) from ${audienceOf(now, supposing)} a_p) end`
  return sql`(${size})`.mapWith(Number)
}
