import type { Media } from '@offmarket/shared/api/media'
import { formatDuration } from '@offmarket/shared/media/labels'
import { View } from 'react-native'
import { Icon, Text } from '@/components/ui'

export function VideoPoster({ video }: { video: Media }) {
  return (
    <View className="flex-1 items-center justify-center gap-2 bg-raised">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent pl-0.5">
        <Icon name="play" tone="on-accent" size={24} filled />
      </View>
      <Text variant="mono" tone="muted">
        {formatDuration(video.durationSeconds ?? 0)}
      </Text>
    </View>
  )
}
