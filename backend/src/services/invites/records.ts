import { invitePath } from '@offmarket/shared/api/landing'
import type { Invite, listInvites } from '@offmarket/shared/api/invites'
import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import { stateOfLink } from '@offmarket/shared/invites/standing'
import { and, eq, getTableColumns, not, or, sql, type SQL } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { invites, listings } from '../../db/schema'
import { contains, containsName } from '../../db/search'
import type { Context } from '../context'

export const urlOfLink = (ctx: Context, slug: string) => ctx.settings.publicUrl + invitePath(slug)

/** Links with what their listing adds to their meaning. */
export const selectLinks = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(invites),
      listingTitle: listings.title,
      listingStatus: listings.status,
      visibility: listings.visibility,
    })
    .from(invites)
    .leftJoin(listings, eq(listings.id, invites.listingId))

export type Link = Awaited<ReturnType<typeof selectLinks>>[number]

export const toInvite = (ctx: Context, link: Link): Invite => ({
  ...link,
  url: urlOfLink(ctx, link.slug),
  personal: link.email !== null || link.forInvestorId !== null,
  state: stateOfLink(link, ctx.clock.now()),
})

export async function requireLink(ctx: Context, which: SQL | undefined): Promise<Link> {
  const [link] = await selectLinks(ctx).where(which)
  return found(link, 'link')
}

export const requireOwnLink = (ctx: Context, sellerId: string, id: string) =>
  requireLink(ctx, and(eq(invites.sellerId, sellerId), eq(invites.id, id)))

export const findOwnInvite = async (ctx: Context, sellerId: string, slug: string) =>
  toInvite(ctx, await requireLink(ctx, and(eq(invites.sellerId, sellerId), eq(invites.slug, slug))))

const isPersonal = sql`(${invites.email} is not null or ${invites.forInvestorId} is not null)`

export async function listInvitesOf(
  ctx: Context,
  sellerId: string,
  query: ParsedRequest<typeof listInvites>['query'],
) {
  const { listingId, kind, q } = query
  const paging = newestFirst(query, invites.createdAt, invites.id)
  const rows = await selectLinks(ctx)
    .where(
      and(
        eq(invites.sellerId, sellerId),
        listingId ? eq(invites.listingId, listingId) : undefined,
        kind && (kind === 'personal' ? isPersonal : not(isPersonal)),
        q ? or(containsName(invites.label, q), contains(invites.email, q)) : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(
    rows.map((link) => toInvite(ctx, link)),
    (invite) => [invite.createdAt, invite.id],
  )
}
