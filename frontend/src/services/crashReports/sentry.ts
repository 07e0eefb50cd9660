import * as Sentry from '@sentry/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { reportOf } from './report'

export function startSentry(dsn: string) {
  Sentry.init({
    dsn,
    release: `offmarket@${Constants.expoConfig?.version}`,
    // The native SDKs send crashes, sessions and their own breadcrumbs past `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    // The defaults record the console, touches, URLs and the page's address.
    defaultIntegrations:
      Platform.OS === 'web' ? [] : [Sentry.reactNativeErrorHandlersIntegration()],
    attachStacktrace: false,
    sendClientReports: false,
    beforeSend: reportOf,
  })
}

export function capture(error: unknown) {
  Sentry.captureException(error, { mechanism: { type: 'generic', handled: false } })
}
