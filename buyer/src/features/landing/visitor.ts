import { PREVIEW_PARAMETER } from '@offmarket/shared/api/landing'
import { id } from '@offmarket/shared/fields'

const VISITOR_KEY = 'offmarket.buyer.visitor.v1'
const SELLER_KEY = 'offmarket.buyer.seller.v1'
/** Where the seller app's web build, which shares this origin, keeps its sign-in. */
const APP_SESSION_KEY = 'offmarket.session'

/** A random id that lets a link count this browser once. `randomUUID` is missing without HTTPS. */
export function visitorId(): string {
  const made =
    localStorage.getItem(VISITOR_KEY) ??
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(Math.random() * 16).toString(16),
    )
  localStorage.setItem(VISITOR_KEY, made)
  return made
}

/** The seller whose browser this is: they are signed in to the app here, or previewed from it. */
export function knownSellerId(): string | undefined {
  const previewer = new URLSearchParams(location.hash.slice(1)).get(PREVIEW_PARAMETER)
  if (previewer) {
    localStorage.setItem(SELLER_KEY, previewer)
    // The address may be copied from here and passed on.
    history.replaceState(null, '', location.pathname)
  }
  const session = JSON.parse(localStorage.getItem(APP_SESSION_KEY) ?? '{}') as {
    accountId?: string
  }
  return id.safeParse(session.accountId ?? localStorage.getItem(SELLER_KEY)).data
}
