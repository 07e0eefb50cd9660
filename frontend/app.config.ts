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
    'expo-video',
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

export default config
