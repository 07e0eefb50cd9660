import * as api from '@offmarket/shared/api/listings'
import { countByStatus, pageOfListings, readListing } from '../services/listings/records'
import { removeListing } from '../services/listings/remove'
import { putListing } from '../services/listings/save'
import { moveListing } from '../services/listings/status'
import { route, type App } from './route'

export function listingRoutes(app: App) {
  route(app, api.listListings, ({ ctx, sellerId, query }) => pageOfListings(ctx, sellerId, query))
  route(app, api.countListings, ({ ctx, sellerId, query }) => countByStatus(ctx, sellerId, query.q))
  route(app, api.getListing, ({ ctx, sellerId, params }) => readListing(ctx, sellerId, params.id))
  route(app, api.saveListing, ({ ctx, sellerId, params, body }) =>
    putListing(ctx, sellerId, params.id, body),
  )
  route(app, api.changeListingStatus, ({ ctx, sellerId, params, body }) =>
    moveListing(ctx, sellerId, params.id, body),
  )
  route(app, api.deleteListing, ({ ctx, sellerId, params }) =>
    removeListing(ctx, sellerId, params.id),
  )
}
