import * as invites from '@offmarket/shared/api/invites'
import { answerRequest, listRequests } from '@offmarket/shared/api/join-requests'
import * as landing from '@offmarket/shared/api/landing'
import { ApiError } from '@offmarket/shared/api/errors'
import { inviteWithFunnel, peopleOfLink } from '../services/invites/funnel'
import { importPersonalLinks } from '../services/invites/import'
import { joinLink, openLink } from '../services/invites/joins'
import { changeLink, createLink, ownLinkTo } from '../services/invites/manage'
import { reachOf } from '../services/invites/reach'
import { findOwnInvite, listInvitesOf } from '../services/invites/records'
import { answerWaiting, requestsFor } from '../services/invites/requests'
import { revokeLink, whoLosesAccess } from '../services/invites/revoke'
import { landingOf, recordVisit } from '../services/invites/visits'
import { route, type App } from './route'
import { sendBuyerPage } from './web'

export function inviteRoutes(app: App) {
  route(app, invites.listInvites, ({ ctx, sellerId, query }) => listInvitesOf(ctx, sellerId, query))
  route(app, invites.createInvite, ({ ctx, sellerId, body }) => createLink(ctx, sellerId, body))
  route(app, invites.getOwnInvite, ({ ctx, sellerId, body }) =>
    ownLinkTo(ctx, sellerId, body.listingId ?? null),
  )
  route(app, invites.findInvite, ({ ctx, sellerId, params }) =>
    findOwnInvite(ctx, sellerId, params.slug),
  )
  route(app, invites.getReach, ({ ctx, sellerId, query }) =>
    reachOf(ctx, sellerId, query.listingId ?? null),
  )
  route(app, invites.getInvite, ({ ctx, sellerId, params }) =>
    inviteWithFunnel(ctx, sellerId, params.id),
  )
  route(app, invites.updateInvite, ({ ctx, sellerId, params, body }) =>
    changeLink(ctx, sellerId, params.id, body),
  )
  route(app, invites.listInvitePeople, ({ ctx, sellerId, params, query }) =>
    peopleOfLink(ctx, sellerId, params.id, query),
  )
  route(app, invites.previewRevocation, ({ ctx, sellerId, params }) =>
    whoLosesAccess(ctx, sellerId, params.id),
  )
  route(app, invites.revokeInvite, ({ ctx, sellerId, params, body }) =>
    revokeLink(ctx, sellerId, params.id, body),
  )
  route(app, invites.importBuyers, async ({ ctx, sellerId, body }) => ({
    links: await importPersonalLinks(ctx, sellerId, body.listingId ?? null, body.buyers),
  }))
  route(app, listRequests, ({ ctx, sellerId, query }) => requestsFor(ctx, sellerId, query))
  route(app, answerRequest, ({ ctx, sellerId, params, body }) =>
    answerWaiting(ctx, sellerId, params.id, body.approve),
  )

  route(app, landing.getLanding, ({ ctx, params }) => landingOf(ctx, params.slug))
  route(app, landing.countVisit, ({ ctx, params, body, request }) =>
    recordVisit(ctx, params.slug, { ...body, userAgent: request.headers['user-agent'] }),
  )
  route(app, landing.openInvite, ({ ctx, investorId, params, body }) =>
    openLink(ctx, params.slug, investorId, body.visitorId),
  )
  route(app, landing.joinInvite, ({ ctx, investorId, params }) =>
    joinLink(ctx, params.slug, investorId),
  )

  app.get(landing.invitePath(':slug'), { schema: { hide: true } }, async ({ params }, reply) => {
    const slug = landing.getLanding.params.safeParse(params).data?.slug ?? ''
    const link = await landingOf(app.ctx, slug).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error
    })
    return sendBuyerPage(reply.code(link ? 200 : 404), {
      title: link ? `${link.sellerName} invites you to Off Market` : 'Off Market',
      description: 'A private invitation, for verified investors.',
    })
  })
}
