/** The server names it in the page, together with a content policy that allows its host. */
const dsn = document.querySelector<HTMLMetaElement>('meta[name="sentry-dsn"]')?.content

let sentry: Promise<typeof import('./sentry')> | undefined

/** The SDK is fetched at the first error, so that no start waits for it. */
export function reportCrash(error: unknown) {
  if (!dsn) return
  sentry ??= import('./sentry').then((loaded) => {
    loaded.startSentry(dsn)
    return loaded
  })
  sentry.then(({ capture }) => capture(error)).catch(() => (sentry = undefined))
}

export function startCrashReports() {
  // A browser's own notices, such as of a resize loop, come without an error.
  window.addEventListener('error', ({ error }) => error && reportCrash(error))
  window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason))
}
