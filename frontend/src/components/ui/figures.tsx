import { useWindowDimensions, View } from 'react-native'
import { cn, TONE_FILLS, type Tone } from '@/theme'
import { Card } from './Card'
import { Text } from './Text'

export interface Figure {
  label: string
  value: string
  caption?: string
  tone?: Tone
}

const LARGE_TEXT = 1.4

/** Tiles of figures that wrap into rows, and into one column when the text is large. */
export function FigureStrip({ figures }: { figures: Figure[] }) {
  const stacked = useWindowDimensions().fontScale > LARGE_TEXT
  if (figures.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value, caption, tone }) => (
        <Card
          key={label}
          accessible
          className={cn('grow gap-1 p-3 web:min-w-min', stacked ? 'basis-full' : 'basis-[45%]')}
        >
          <Text variant="label">{label}</Text>
          <Text
            variant="figure"
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            className={cn(value.length > 10 && 'text-subtitle')}
          >
            {value}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </Card>
      ))}
    </View>
  )
}

interface Fact {
  label: string
  value: string | number | null | undefined
}

/** `BEDS 3 · BA 2 · SQFT 1,500`. Facts without a value are left out. */
export function FactsLine({ facts }: { facts: Fact[] }) {
  const known = facts.filter(({ value }) => value != null && value !== '')
  if (known.length === 0) return null
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      {known.map(({ label, value }, index) => (
        <Text key={label} variant="label" className="leading-5">
          {label}{' '}
          <Text variant="mono" tone="heading" className="tracking-normal">
            {value?.toLocaleString('en-US')}
          </Text>
          {index < known.length - 1 && ' ·'}
        </Text>
      ))}
    </View>
  )
}

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  value: number
  tone?: Tone
  className?: string
}

export function ProgressBar({ label, value, tone = 'accent', className }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn('h-1.5 overflow-hidden rounded-full bg-muted/20', className)}
    >
      <View
        className={cn('h-full rounded-full', TONE_FILLS[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
