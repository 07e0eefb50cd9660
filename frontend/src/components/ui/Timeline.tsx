import { Pressable, View } from 'react-native'
import { formatDay, formatTime } from '@/services/format'
import { cn, TONE_FILLS, type Tone } from '@/theme'
import { Text } from './Text'

export interface TimelineEvent {
  id: string
  at: string
  title: string
  detail?: string
  tone?: Tone
}

interface TimelineRowProps {
  event: TimelineEvent
  /** The time of the row above; a new day gets a heading. */
  previousAt?: string
  onPress?: () => void
}

/** One event on the rail, for use as the row of a long list. */
export function TimelineRow({
  event: { at, title, detail, tone = 'accent' },
  previousAt,
  onPress,
}: TimelineRowProps) {
  const day = formatDay(at)
  const content = (
    <>
      <View className="w-2.5 items-center">
        <View className="absolute inset-y-0 w-px bg-border" />
        <View className={cn('mt-3.5 h-2.5 w-2.5 rounded-full', TONE_FILLS[tone])} />
      </View>
      <View className="flex-1 py-2">
        <Text variant="small" tone={onPress ? 'accent' : 'heading'} strong>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Text variant="caption" className="pt-2.5">
        {formatTime(at)}
      </Text>
    </>
  )
  return (
    <View>
      {(!previousAt || formatDay(previousAt) !== day) && (
        <Text variant="label" className={cn('pb-2', previousAt && 'pt-4')}>
          {day}
        </Text>
      )}
      {onPress ? (
        <Pressable
          role="button"
          aria-label={title}
          accessibilityHint={[detail, formatTime(at)].filter(Boolean).join('. ')}
          onPress={onPress}
          className="min-h-11 flex-row gap-3 active:opacity-60"
        >
          {content}
        </Pressable>
      ) : (
        <View className="flex-row gap-3">{content}</View>
      )}
    </View>
  )
}
