import * as endpoints from '@offmarket/shared/api/media'
import { arrangeFiles } from '../services/media/arrange'
import { confirmUpload } from '../services/media/confirm'
import { updateDocument } from '../services/media/documents'
import { linkForInvestor, linkForPreview, linkForSeller } from '../services/media/download'
import { fileForInvestor, fileForSeller, listingFiles } from '../services/media/records'
import { clearProfilePhoto, deleteFile } from '../services/media/removal'
import { startUpload } from '../services/media/targets'
import { route, type App } from './route'

const onePage = <Item>(items: Item[]) => ({ items, nextCursor: null })

export function mediaRoutes(app: App) {
  route(app, endpoints.addListingMedia, ({ ctx, sellerId, params, body }) =>
    startUpload(ctx, { sellerId, listingId: params.id }, body),
  )
  route(app, endpoints.addConversationMedia, ({ ctx, sellerId, params, body }) =>
    startUpload(ctx, { sellerId, conversationId: params.id }, body),
  )
  route(app, endpoints.addProfilePhoto, ({ ctx, sellerId, body }) =>
    startUpload(ctx, { sellerId }, body),
  )
  route(app, endpoints.removeProfilePhoto, ({ ctx, sellerId }) => clearProfilePhoto(ctx, sellerId))
  route(app, endpoints.confirmMedia, ({ ctx, sellerId, params }) =>
    confirmUpload(ctx, sellerId, params.id),
  )

  route(app, endpoints.listListingMedia, async ({ ctx, sellerId, params }) =>
    onePage(await listingFiles(ctx, sellerId, params.id)),
  )
  route(app, endpoints.arrangeListingMedia, async ({ ctx, sellerId, params, body }) =>
    onePage(await arrangeFiles(ctx, sellerId, params.id, body)),
  )
  route(app, endpoints.getMedia, ({ ctx, sellerId, params }) =>
    fileForSeller(ctx, sellerId, params.id),
  )
  route(app, endpoints.updateMedia, ({ ctx, sellerId, params, body }) =>
    updateDocument(ctx, sellerId, params.id, body),
  )
  route(app, endpoints.deleteMedia, ({ ctx, sellerId, params }) =>
    deleteFile(ctx, sellerId, params.id),
  )
  route(app, endpoints.getMediaLink, ({ ctx, sellerId, params }) =>
    linkForSeller(ctx, sellerId, params.id),
  )
  route(app, endpoints.getMediaLinkAs, ({ ctx, sellerId, params }) =>
    linkForPreview(ctx, sellerId, params.id, params.investorId),
  )

  route(app, endpoints.getInvestorMedia, ({ ctx, investorId, params }) =>
    fileForInvestor(ctx, investorId, params.id),
  )
  route(app, endpoints.getInvestorMediaLink, ({ ctx, investorId, params }) =>
    linkForInvestor(ctx, investorId, params.id),
  )
}
