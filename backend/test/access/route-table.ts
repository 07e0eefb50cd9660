/**
 * How an outsider would aim each route at someone else's records. `their` holds the ids of those
 * records: once the real ones, and once ids that name nothing. Both must get the same answer.
 *
 * An entry gives the path's parameters by name, and `query` or `body` where the route takes them.
 * `differs` says why the two answers may rightly differ. `NAMES_NOTHING` is for a route that takes
 * no id; it is still called, and must give nothing away.
 */
export const NAMES_NOTHING = {}

export function routeTable(their) {
  const listing = (body?) => ({ id: their.listing, investorId: their.investor, body })
  const investor = (body?) => ({ id: their.investor, investorId: their.investor, body })
  const conversation = (body?) => ({ id: their.conversation, body })
  const file = (body?) => ({ id: their.document, body })
  const invite = (body?) => ({ id: their.invite, body })
  const list = (body?) => ({ id: their.list, body })
  const seller = { id: their.seller }
  const byListing = { query: { listingId: their.listing } }
  const upload = { kind: 'photo', fileName: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 100 }
  const link = (body?) => ({ slug: their.slug, body, differs: "A link shows its seller's name." })
  const basis = { basis: 'None' }

  return {
    'POST /auth/sign-up': NAMES_NOTHING,
    'POST /auth/sign-in': { body: { email: their.email, password: 'a wrong password' } },
    'POST /auth/link': { body: { email: their.email } },
    'POST /auth/link/confirm': NAMES_NOTHING,
    'POST /auth/refresh': NAMES_NOTHING,
    'POST /auth/sign-out': NAMES_NOTHING,
    'POST /auth/password': NAMES_NOTHING,
    'POST /auth/email': NAMES_NOTHING,
    'POST /auth/email/resend': NAMES_NOTHING,
    'GET /me': NAMES_NOTHING,
    'PATCH /me': NAMES_NOTHING,
    'DELETE /me': NAMES_NOTHING,
    'PUT /me/default-visibility': NAMES_NOTHING,
    'POST /me/photo': NAMES_NOTHING,
    'DELETE /me/photo': NAMES_NOTHING,

    'GET /listings': NAMES_NOTHING,
    'GET /listing-counts': NAMES_NOTHING,
    'GET /listings/{id}': listing(),
    'PUT /listings/{id}': {
      ...listing({ title: 'Taken', version: 1 }),
      differs: 'A new id makes a draft.',
    },
    'DELETE /listings/{id}': listing(),
    'POST /listings/{id}/status': listing({ status: 'withdrawn' }),
    'GET /listings/{id}/announcement': listing(),

    'GET /listings/{id}/access': listing(),
    'PATCH /listings/{id}/access': listing({ visibility: 'link_only' }),
    'POST /listings/{id}/access/preview': listing({ visibility: 'private' }),
    'GET /listings/{id}/audience': listing(),
    'GET /listings/{id}/contacts': listing(),
    'GET /listings/{id}/view-as/{investorId}': listing(),
    'PUT /listings/{id}/approvals/{investorId}': listing({ state: 'approved' }),
    'GET /listings/{id}/log': listing(),
    'GET /listings/{id}/visitors': listing(),
    'GET /address-requests': byListing,
    'GET /investors/{id}': investor(),
    'GET /investors/{id}/listings': investor(),
    'GET /investors/{id}/first-answer': investor(),
    'PATCH /investors/{id}/access': investor({ hide: [their.listing] }),
    'POST /investors/{id}/block': investor(),
    'DELETE /investors/{id}/block': investor(),

    'GET /listings/{id}/media': listing(),
    'POST /listings/{id}/media': listing(upload),
    'PATCH /listings/{id}/media': listing({ order: [their.document] }),
    'POST /conversations/{id}/media': conversation(upload),
    'GET /media/{id}': file(),
    'GET /media/{id}/link-as/{investorId}': { ...file(), investorId: their.investor },
    'PATCH /media/{id}': file({ audience: 'seller' }),
    'DELETE /media/{id}': file(),
    'POST /media/{id}/confirm': file(),
    'GET /media/{id}/link': file(),
    'GET /files/{id}/{size}': { ...file(), size: 'full', query: { ticket: their.ticket } },
    'PUT /files/{id}/upload': { ...file(), query: { ticket: their.ticket } },

    'GET /conversations': byListing,
    'GET /conversations/unread': NAMES_NOTHING,
    'GET /conversations/{id}': conversation(),
    'GET /conversations/{id}/messages': conversation(),
    'POST /conversations/{id}/block': conversation(),
    'DELETE /conversations/{id}/block': conversation(),
    'POST /conversations/{id}/decline': conversation({}),
    'POST /conversations/{id}/report': conversation({ reason: 'None' }),

    'GET /invites': byListing,
    'POST /invites': { body: { target: 'listing', listingId: their.listing } },
    'PUT /invites/own': { body: { listingId: their.listing } },
    'POST /invites/import': {
      body: { listingId: their.listing, buyers: [{ email: 'a@example.com' }] },
    },
    'GET /invites/reach': byListing,
    'GET /invites/by-slug/{slug}': { slug: their.slug },
    'GET /invites/{id}': invite(),
    'PATCH /invites/{id}': invite({ label: 'Taken' }),
    'GET /invites/{id}/people': invite(),
    'GET /invites/{id}/revoke': invite(),
    'POST /invites/{id}/revoke': invite({}),
    'GET /requests': NAMES_NOTHING,
    'POST /requests/{id}': { id: their.request, body: { approve: true } },

    'GET /followers': { query: { listId: their.list } },
    'GET /followers/export': { query: { listId: their.list } },
    'GET /followers/{investorId}': investor(),
    'PATCH /followers/{investorId}': investor({ note: 'Taken' }),
    'DELETE /followers/{investorId}': investor(),
    'GET /followers/{investorId}/removal': investor(),
    'GET /follower-lists': NAMES_NOTHING,
    'POST /follower-lists': NAMES_NOTHING,
    'PATCH /follower-lists/{id}': list({ name: 'Taken' }),
    'DELETE /follower-lists/{id}': list(),
    'POST /follower-lists/{id}/members': list({ remove: [their.investor] }),

    'GET /me/reputation': NAMES_NOTHING,
    'GET /me/profile': NAMES_NOTHING,
    'GET /me/profile/reviews': NAMES_NOTHING,
    'GET /me/news': NAMES_NOTHING,
    'POST /me/news/seen': NAMES_NOTHING,
    'GET /listings/{id}/sale': listing(),
    'PATCH /listings/{id}/sale': listing({ buyerId: their.investor }),
    'GET /conversations/{id}/review-request': conversation(),
    'POST /conversations/{id}/review-request': conversation(),
    'GET /reviews': NAMES_NOTHING,
    'POST /reviews/{id}/report': { id: their.review, body: { reason: 'None' } },
    'POST /reviews/{id}/reply': { id: their.review, body: { reply: 'Taken' } },

    'GET /tasks': byListing,
    'GET /tasks/{id}': { id: their.task },
    'PUT /tasks/{id}': {
      id: their.task,
      body: { title: 'Taken' },
      differs: 'A new id makes a task.',
    },
    'DELETE /tasks/{id}': { id: their.task },

    'POST /investor/auth/link': NAMES_NOTHING,
    'POST /investor/auth/link/confirm': NAMES_NOTHING,
    'POST /investor/auth/refresh': NAMES_NOTHING,
    'POST /investor/auth/sign-out': NAMES_NOTHING,
    'GET /investor/me': NAMES_NOTHING,
    'PATCH /investor/me': NAMES_NOTHING,
    'POST /investor/verification': NAMES_NOTHING,
    'GET /investor/listings': { query: { sellerId: their.seller } },
    'GET /investor/listings/{id}': listing(),
    'POST /investor/listings/{id}/address-request': listing(),
    'GET /investor/media/{id}': file(),
    'GET /investor/media/{id}/link': file(),
    'GET /investor/conversations': NAMES_NOTHING,
    'POST /investor/conversations': { body: { sellerId: their.seller, listingId: their.listing } },
    'GET /investor/conversations/unread': NAMES_NOTHING,
    'GET /investor/conversations/{id}': conversation(),
    'GET /investor/conversations/{id}/messages': conversation(),
    'POST /investor/conversations/{id}/report': conversation({ reason: 'None' }),
    'GET /investor/invites/{slug}': link(),
    'POST /investor/invites/{slug}/visit': link({ visitorId: their.visitor }),
    'POST /investor/invites/{slug}/open': link({}),
    'POST /investor/invites/{slug}/join': link(),
    'GET /investor/purchases': { query: { sellerId: their.seller } },
    'POST /investor/listings/{id}/confirm-purchase': listing(),
    'POST /investor/listings/{id}/deny-purchase': listing(),
    'GET /investor/sellers/{id}': seller,
    'GET /investor/sellers/{id}/reviews': seller,
    'GET /investor/conversations/{id}/review': conversation(),
    'POST /investor/reviews': {
      body: { sellerId: their.seller, listingId: their.listing, rating: 1, text: 'None' },
      differs: 'A block leaves the right to review.',
    },
    'GET /investor/sellers/{id}/follow': seller,
    'POST /investor/sellers/{id}/follow': seller,
    'DELETE /investor/sellers/{id}/follow': seller,

    'GET /operator/investors': NAMES_NOTHING,
    'POST /operator/investors/{id}/verify': investor(basis),
    'POST /operator/investors/{id}/decline': investor(basis),
    'POST /operator/investors/{id}/unverify': investor(basis),
    'POST /operator/snapshots': NAMES_NOTHING,
    'GET /operator/review-reports': NAMES_NOTHING,
    'GET /operator/review-reports/{id}': { id: their.report },
    'POST /operator/review-reports/{id}/close': { id: their.report, body: { outcome: 'None' } },
    'GET /operator/reports': NAMES_NOTHING,
    'GET /operator/reports/{id}': { id: their.report },
    'POST /operator/reports/{id}/close': { id: their.report, body: { outcome: 'None' } },
  }
}
