import { router, type Href } from 'expo-router'

export const HOME = '/listings'

/** A screen opened by a link or a reload has nothing behind it, and goes to `otherwise`. */
export function goBack(otherwise: Href = HOME) {
  if (router.canGoBack()) router.back()
  else router.replace(otherwise)
}

let wanted: { href: string; accountId: string | null } | null = null

/** Remembers the screen that asked for a sign-in, and whose it was if a sign-in had just expired. */
export function rememberWantedRoute(href: string, accountId: string | null) {
  wanted = { href, accountId }
}

export function forgetWantedRoute() {
  wanted = null
}

export const routeAfterSignIn = (accountId: string): Href =>
  wanted && (wanted.accountId ?? accountId) === accountId ? wanted.href : HOME
