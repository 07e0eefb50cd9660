import { eq } from 'drizzle-orm'
import {
  followerLists,
  followerNotes,
  followRequests,
  follows,
  invites,
  removedFollowers,
} from '../../db/schema'
import type { Context } from '../context'

/** For a deleted account. Joins, visits and list members go with their links and lists. */
export async function eraseInvitesAndFollowers(tx: Context, sellerId: string) {
  for (const table of [
    follows,
    followerNotes,
    followRequests,
    removedFollowers,
    followerLists,
    invites,
  ]) {
    await tx.db.delete(table).where(eq(table.sellerId, sellerId))
  }
}
