import { Image, type ImageContentFit } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui'
import { refetchSubjects } from '@/services/api'
import { isOnline } from '@/services/network'
import { cn } from '@/theme'
import { onThisServer } from '../links'

const RENEWAL_GAP_MS = 60_000
let renewedAt = 0

/** A photo most often fails because its record is older than its link. One refetch renews them all. */
function renewLinks() {
  if (!isOnline() || Date.now() - renewedAt < RENEWAL_GAP_MS) return
  renewedAt = Date.now()
  void refetchSubjects('media', 'listings')
}

/** A signed link changes every few minutes; the part before its ticket names the picture for good. */
const sourceOf = (uri: string) =>
  uri.startsWith('http') ? { uri: onThisServer(uri), cacheKey: uri.split('?')[0] } : { uri }

interface MediaImageProps {
  /** A signed link or a file on this device. Without one, an empty frame shows. */
  uri: string | null | undefined
  /** Leave out where the control around it already says what it is. */
  label?: string
  /** A smaller version to show until `uri` has loaded. */
  thumbnailUri?: string | null
  fit?: ImageContentFit
  className?: string
}

export function MediaImage({
  uri,
  label = '',
  thumbnailUri,
  fit = 'cover',
  className,
}: MediaImageProps) {
  const layers = [thumbnailUri, uri].flatMap((link) => (link ? [sourceOf(link)] : []))
  return (
    <View className={cn('items-center justify-center overflow-hidden bg-raised', className)}>
      <Icon name="image" size={24} />
      {layers.map((source, index) => (
        <Image
          key={layers.length - index}
          source={source}
          recyclingKey={source.cacheKey ?? source.uri}
          accessibilityLabel={index === layers.length - 1 ? label : ''}
          contentFit={fit}
          onError={source.cacheKey ? renewLinks : undefined}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  )
}
