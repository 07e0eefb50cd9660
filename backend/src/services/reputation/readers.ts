import { eq, sql, type SQL } from 'drizzle-orm'
import { listings } from '../../db/schema'
import { seesListing, seesListingOf } from '../access/policy'
import { asInvestor, asSeller, type Participant } from '../chat/parties'
import type { Context } from '../context'

/** Whom a profile or a list of reviews is put together for. */
export interface Reader {
  party: Participant
  /** Reads the `listings` row of the query that uses it. */
  seesListing: SQL
}

const NOBODY = '00000000-0000-0000-0000-000000000000'

export const sellerReader = (sellerId: string): Reader => ({
  party: asSeller(sellerId),
  seesListing: sql`true`,
})

export const investorReader = (ctx: Context, investorId: string): Reader => ({
  party: asInvestor(investorId),
  seesListing: seesListing(investorId, ctx.clock.now()),
})

/** An investor on one seller's profile, which counts all the listings that they see. */
export const visitorReader = (ctx: Context, investorId: string, sellerId: string): Reader => ({
  party: asInvestor(investorId),
  seesListing: seesListingOf(sellerId, investorId, ctx.clock.now()),
})

/** The seller, reading as someone who follows them and whom no listing names. */
export const previewReader = (ctx: Context, sellerId: string): Reader => ({
  party: asSeller(sellerId),
  seesListing: sql`(${eq(listings.visibility, 'followers')}
    and ${seesListing(NOBODY, ctx.clock.now(), ['unverified', 'not_admitted'])})`,
})

export const titleFor = (reader: Reader) =>
  sql<string | null>`(${sql`case when ${reader.seesListing} then ${listings.title} end`})`
