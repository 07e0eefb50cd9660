import { initialsOf } from '@offmarket/shared/initials'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { absoluteUrl } from '@/services/api'
import { Text } from './Text'

interface AvatarProps {
  name: string
  photoUrl?: string | null
  /** Keeps the photo cached while its signed link changes. */
  cacheKey?: string
  size?: number
}

/** The initials show until the photo has loaded, and stay if it cannot. */
export function Avatar({ name, photoUrl, cacheKey, size = 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-accent/25 bg-accent/10"
      style={{ width: size, height: size }}
    >
      <Text
        tone="accent"
        allowFontScaling={false}
        className="font-heading"
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {photoUrl ? (
        <Image
          source={{ uri: absoluteUrl(photoUrl), cacheKey }}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}
