import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'
import { require as load } from 'tsx/cjs/api'
import { version } from './package.json'

// Expo compiles this file but not what it imports.
const shared = (name: string) => load(`@offmarket/shared/${name}`, __filename)
const { PALETTES }: typeof import('@offmarket/shared/design/colors') = shared('design/colors')
const { APP_LINK_PATHS }: typeof import('@offmarket/shared/app-links') = shared('app-links')

const { APP_LINKS, APPLE_TEAM_ID, EXPO_PUBLIC_API_URL = '' } = process.env
const appId = process.env.APP_ID || 'com.example.offmarket'
const buildNumber = process.env.APP_BUILD || '1'

const linksOpenApp = APP_LINKS === 'true'
const host = /^https:\/\/([^/:]+)\/*$/.exec(EXPO_PUBLIC_API_URL)?.[1]
if (linksOpenApp && !host) {
  throw new Error('APP_LINKS needs an EXPO_PUBLIC_API_URL like https://deals.example.com.')
}

const mailedLinks = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
}

const config: ExpoConfig = {
  name: 'Off Market',
  slug: 'offmarket',
  scheme: 'offmarket',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: APPLE_TEAM_ID,
    associatedDomains: linksOpenApp ? [`applinks:${host}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.dark.card,
    },
    // Drafts, messages and addresses are kept unencrypted, and must not be copied to a cloud.
    allowBackup: false,
    // Without it, Android may deliver a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The template and libraries ask for these. The system's pickers need no access to storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linksOpenApp ? [mailedLinks] : [],
  },
  plugins: [
    'expo-router',
    'expo-video',
    // It uploads source maps, and fails a release build that has no Sentry project.
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
    // Its backup rules also cover a move to a new phone, for which Android 12 ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.screen,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.screen },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PALETTES.dark.accent }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Adds the photos and videos you choose to a listing, a chat or your profile.',
        cameraPermission: 'Takes photos for a listing, a chat or your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          "Pins a listing where you stand, when you tap “I'm at the property”.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
}

// Reminders are local, and a free Apple account cannot sign an app that claims push.
export default withEntitlementsPlist(config, (built) => {
  delete built.modResults['aps-environment']
  return built
})
