import { getSellerProfile, updateMe } from '@offmarket/shared/api/profile'
import * as api from '@offmarket/shared/api/reviews'
import { changeProfile, profileFor, requireSeenSeller } from '../services/reputation/profile'
import { addReply, addReview, reviewChance, reviewsOf } from '../services/reputation/reviews'
import { route, type App } from './route'

export function reputationRoutes(app: App) {
  route(app, updateMe, ({ ctx, sellerId, body }) => changeProfile(ctx, sellerId, body))
  route(app, api.listReviews, ({ ctx, sellerId, query }) => reviewsOf(ctx, sellerId, query))
  route(app, api.replyToReview, ({ ctx, sellerId, params, body }) =>
    addReply(ctx, sellerId, params.id, body.reply),
  )

  route(app, getSellerProfile, ({ ctx, investorId, params }) =>
    profileFor(ctx, investorId, params.id),
  )
  route(app, api.listSellerReviews, async ({ ctx, investorId, params, query }) => {
    await requireSeenSeller(ctx, investorId, params.id)
    return reviewsOf(ctx, params.id, query)
  })
  route(app, api.getReviewChance, ({ ctx, investorId, params }) =>
    reviewChance(ctx, investorId, params.id),
  )
  route(app, api.writeReview, ({ ctx, investorId, body }) => addReview(ctx, investorId, body))
}
