import type { ImportedLink } from '@offmarket/shared/api/invites'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { invites } from '../../db/schema'
import { inviteIsLive } from '../access/policy'
import type { Context } from '../context'
import { linksTo, newLink } from './links'
import { urlOfLink } from './records'
import { lockTarget, notShareable, requireRoomFor } from './manage'

interface Buyer {
  name: string
  email: string
}

/** Answers with one link for each distinct address, in the order given. */
export function importPersonalLinks(
  ctx: Context,
  sellerId: string,
  listingId: string | null,
  given: Buyer[],
) {
  const buyers = new Map<string, Buyer>()
  for (const buyer of given) if (!buyers.has(buyer.email)) buyers.set(buyer.email, buyer)

  return ctx.transaction(async (tx): Promise<ImportedLink[]> => {
    const { shareable } = await lockTarget(tx, sellerId, listingId)
    if (!shareable) throw notShareable()

    const live = inviteIsLive(tx.clock.now())
    const held = await tx.db
      .select({ email: invites.email, slug: invites.slug, live })
      .from(invites)
      .where(
        and(
          linksTo(sellerId, listingId),
          inArray(invites.email, [...buyers.keys()]),
          eq(invites.withdrawn, false),
        ),
      )
      .orderBy(live, invites.createdAt)
    // Of several links to one address, a live one comes last and so wins.
    const existing = new Map(held.map((link) => [link.email, link]))

    const created = new Map(
      [...buyers.values()]
        .filter(({ email }) => !existing.has(email))
        .map(({ name, email }) => [
          email,
          { ...newLink(tx, sellerId, listingId), email, label: name || null },
        ]),
    )
    if (created.size > 0) {
      await requireRoomFor(tx, sellerId, created.size)
      // One JSON parameter: building and binding a thousand rows of values takes several times as long.
      await tx.db
        .execute(sql`insert into ${invites} (seller_id, listing_id, target, slug, created_at, email, label)
        select * from json_to_recordset(${JSON.stringify([...created.values()])}::text::json) as link(
          "sellerId" uuid, "listingId" uuid, target text, slug text, "createdAt" timestamptz, email text, label text)`)
      tx.events.changed([sellerId], ['invites'])
    }

    return [...buyers.values()].map((buyer) => {
      const made = created.get(buyer.email)
      if (made) return { ...buyer, outcome: 'created', url: urlOfLink(tx, made.slug) }
      const link = existing.get(buyer.email)
      return link?.live
        ? { ...buyer, outcome: 'existing', url: urlOfLink(tx, link.slug) }
        : { ...buyer, outcome: 'ended', url: null }
    })
  })
}
