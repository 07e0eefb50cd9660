/** Who may review what, as SQL conditions. A block is not consulted: it must not silence a critic. */
import type { ReviewChance } from '@offmarket/shared/api/reviews'
import { sql } from 'drizzle-orm'
import type { Party } from '../access/policy'

/** A listing's id, known or a column, or null for the one review without a listing. */
type About = Party | null

const isAbout = (column: string, about: About) =>
  sql`(${about}::uuid is null or ${sql.raw(column)} = ${about})`

export const hasConfirmedPurchase = (seller: Party, investor: Party, about: About) =>
  sql<boolean>`(${sql`exists (select from listings r_l where r_l.seller_id = ${seller}
    and r_l.buyer_id = ${investor} and r_l.buyer_confirmed_at is not null
    and ${isAbout('r_l.id', about)})`})`

/** One address may have both kinds of account. Its holder cannot vouch for themselves. */
export const isSamePerson = (seller: Party, investor: Party) =>
  sql<boolean>`(${sql`exists (select from sellers r_s join accounts r_a on r_a.id = r_s.auth_id,
    investors r_i join accounts r_b on r_b.id = r_i.auth_id
    where r_s.id = ${seller} and r_i.id = ${investor} and r_a.email = r_b.email)`})`

/** Naming a buyer vouches for them as an answer does. */
const mayReview = (seller: Party, investor: Party, about: About) =>
  sql`exists (select from conversations r_c where r_c.seller_id = ${seller}
    and r_c.investor_id = ${investor} and ${isAbout('r_c.listing_key', about)}
    and (r_c.answered_at is not null or ${hasConfirmedPurchase(seller, investor, about)}))`

export const reviewState = (seller: Party, investor: Party, about: About) =>
  sql<ReviewChance['state']>`(${sql`coalesce(
    (select case when r_r.removed_at is null then 'written' else 'removed' end from reviews r_r
      where r_r.seller_id = ${seller} and r_r.investor_id = ${investor}
      and r_r.listing_key is not distinct from ${about}),
    case when ${mayReview(seller, investor, about)} then 'open' else 'unanswered' end)`})`
