import { capture, startSentry } from './sentry'

export function startCrashReports() {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN
  if (dsn) startSentry(dsn)
}

/** For an error that a boundary caught, which the global handlers never see. */
export const reportCrash = capture
