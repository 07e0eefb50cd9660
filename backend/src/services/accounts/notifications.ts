import type { Seller } from '@offmarket/shared/api/people'
import { eq } from 'drizzle-orm'
import { sellers } from '../../db/schema'
import type { Context } from '../context'

export async function setNotifications(
  ctx: Context,
  sellerId: string,
  switches: Pick<Seller, 'mailUnreadMessages'>,
) {
  await ctx.db.update(sellers).set(switches).where(eq(sellers.id, sellerId))
  ctx.events.changed([sellerId], ['account'])
  return switches
}
