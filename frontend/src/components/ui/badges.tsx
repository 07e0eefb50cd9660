import type { ListingStatus } from '@offmarket/shared/vocabulary'
import { LISTING_STATUS_LABELS } from '@offmarket/shared/vocabulary'
import { View } from 'react-native'
import { formatDate } from '@/services/format'
import { cn, TONE_TINTS, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface ChipProps {
  label: string
  tone?: Tone
  icon?: IconName
  className?: string
}

export function Chip({ label, tone = 'muted', icon, className }: ChipProps) {
  // The outer row keeps the pill at its own size in a column as well as in a row.
  return (
    <View className={cn('max-w-full flex-row items-center', className)}>
      <View
        className={cn(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          TONE_TINTS[tone],
        )}
      >
        {icon && <Icon name={icon} tone={tone} size={12} />}
        <Text variant="label" tone={tone} className="shrink font-heading">
          {label}
        </Text>
      </View>
    </View>
  )
}

const STATUS_TONES: Record<ListingStatus, Tone> = {
  draft: 'muted',
  active: 'good',
  under_contract: 'caution',
  sold: 'accent',
  withdrawn: 'bad',
}

export const StatusChip = ({ status }: { status: ListingStatus }) => (
  <Chip label={LISTING_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
)

interface BadgeProps {
  count: number
  /** What is counted, for screen readers. */
  label?: string
  className?: string
}

export function Badge({ count, label = 'unread', className }: BadgeProps) {
  if (count <= 0) return null
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} ${label}`}
      className={cn(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5',
        className,
      )}
    >
      <Text
        variant="label"
        tone="on-accent"
        maxFontSizeMultiplier={1.3}
        className="font-heading tracking-normal"
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

interface VerifiedBadgeProps {
  verifiedAt?: string | null
  /** Spells out "Verified Mar 4" beside the mark. */
  withText?: boolean
}

export function VerifiedBadge({ verifiedAt, withText }: VerifiedBadgeProps) {
  const words = verifiedAt ? `Verified ${formatDate(verifiedAt)}` : 'Verified'
  return (
    <View accessible role="img" aria-label={words} className="flex-row items-center gap-1">
      <Icon name="badgeCheck" tone="accent" size={16} />
      {withText && (
        <Text variant="caption" tone="accent">
          {words}
        </Text>
      )}
    </View>
  )
}
