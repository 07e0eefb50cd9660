import * as investorSide from '@offmarket/shared/api/access'
import { listAccessLog, listVisitors } from '@offmarket/shared/api/access-log'
import * as audience from '@offmarket/shared/api/audience'
import * as sheet from '@offmarket/shared/api/investor-sheet'
import { addressRequestsOf, decideOnInvestor, requestAddress } from '../services/access/approvals'
import { audienceOfListing, contactsForListing, viewAs } from '../services/access/audience'
import { timelineOf, visitorsOf } from '../services/access/history'
import { blockContact, changeInvestorAccess } from '../services/access/investor-access'
import { listingsSeenBy, visitListing } from '../services/access/investor-listings'
import { firstAnswerTo, sheetOf, standingsOf } from '../services/access/investor-sheet'
import {
  changeAccess,
  changeDefaultVisibility,
  previewAccess,
  readAccess,
} from '../services/access/settings'
import { route, type App } from './route'

export function accessRoutes(app: App) {
  route(app, investorSide.listInvestorListings, ({ ctx, investorId, query }) =>
    listingsSeenBy(ctx, investorId, query),
  )
  route(app, investorSide.getInvestorListing, ({ ctx, investorId, params }) =>
    visitListing(ctx, investorId, params.id),
  )
  route(app, investorSide.askForAddress, ({ ctx, investorId, params }) =>
    requestAddress(ctx, investorId, params.id),
  )

  route(app, audience.getListingAccess, ({ ctx, sellerId, params }) =>
    readAccess(ctx, sellerId, params.id),
  )
  route(app, audience.changeListingAccess, ({ ctx, sellerId, params, body }) =>
    changeAccess(ctx, sellerId, params.id, body),
  )
  route(app, audience.previewListingAccess, ({ ctx, sellerId, params, body }) =>
    previewAccess(ctx, sellerId, params.id, body),
  )
  route(app, audience.listAudience, ({ ctx, sellerId, params, query }) =>
    audienceOfListing(ctx, sellerId, params.id, query),
  )
  route(app, audience.listContacts, ({ ctx, sellerId, params, query }) =>
    contactsForListing(ctx, sellerId, params.id, query),
  )
  route(app, audience.viewListingAs, ({ ctx, sellerId, params }) =>
    viewAs(ctx, sellerId, params.id, params.investorId),
  )
  route(app, audience.listAddressRequests, ({ ctx, sellerId, query }) =>
    addressRequestsOf(ctx, sellerId, query),
  )
  route(app, audience.decideApproval, ({ ctx, sellerId, params: { id, investorId }, body }) =>
    decideOnInvestor(ctx, sellerId, { listingId: id, investorId }, body.state),
  )
  route(app, audience.setDefaultVisibility, ({ ctx, sellerId, body }) =>
    changeDefaultVisibility(ctx, sellerId, body.defaultVisibility),
  )

  route(app, listAccessLog, ({ ctx, sellerId, params, query }) =>
    timelineOf(ctx, sellerId, params.id, query),
  )
  route(app, listVisitors, ({ ctx, sellerId, params, query }) =>
    visitorsOf(ctx, sellerId, params.id, query),
  )

  route(app, sheet.getInvestorSheet, ({ ctx, sellerId, params }) =>
    sheetOf(ctx, sellerId, params.id),
  )
  route(app, sheet.listInvestorStandings, ({ ctx, sellerId, params, query }) =>
    standingsOf(ctx, sellerId, params.id, query),
  )
  route(app, sheet.getFirstAnswer, ({ ctx, sellerId, params }) =>
    firstAnswerTo(ctx, sellerId, params.id),
  )
  route(app, sheet.setInvestorAccess, ({ ctx, sellerId, params, body }) =>
    changeInvestorAccess(ctx, sellerId, params.id, body),
  )
  route(app, sheet.blockInvestor, ({ ctx, sellerId, params }) =>
    blockContact(ctx, sellerId, params.id, true),
  )
  route(app, sheet.unblockInvestor, ({ ctx, sellerId, params }) =>
    blockContact(ctx, sellerId, params.id, false),
  )
}
