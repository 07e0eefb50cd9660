import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Off Market',
  slug: 'offmarket',
  scheme: 'offmarket',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [
    'expo-router',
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

export default config
