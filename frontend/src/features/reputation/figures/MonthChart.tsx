import type { Reputation } from '@offmarket/shared/api/reputation'
import { describeMonth } from '@offmarket/shared/reputation/wording'
import { View } from 'react-native'
import { Card, Text } from '@/components/ui'
import { cn, TONE_FILLS, type Tone } from '@/theme'

type Months = Reputation['months']

const TALLEST_BAR = 56
const SHORTEST_BAR = 3
const THOUSAND = 1000

const short = (count: number) => (count < THOUSAND ? count : `${Math.round(count / THOUSAND)}k`)

interface SeriesProps {
  title: string
  tone: Tone
  months: Months
  of: 'reviews' | 'deals'
}

// Each series has its own scale, since a seller gets several reviews for every deal.
function Series({ title, tone, months, of }: SeriesProps) {
  const counts = months.map((month) => month[of])
  const total = counts.reduce((sum, count) => sum + count, 0)
  const peak = Math.max(...counts, 1)
  const inWords = months
    .filter((month) => month[of] > 0)
    .map((month) => `${month[of]} in ${describeMonth(month.month, 'long')}`)
  return (
    <View
      accessible
      role="img"
      aria-label={`${title} by month: ${inWords.join(', ') || 'none'}`}
      className="gap-2"
    >
      <View className="flex-row items-baseline justify-between gap-2">
        <Text variant="subtitle">{title}</Text>
        <Text variant="figure" tone={total > 0 ? tone : 'muted'}>
          {total.toLocaleString('en-US')}
        </Text>
      </View>
      <View className="flex-row items-end">
        {months.map(({ month, [of]: count }) => (
          <View key={month} className="flex-1 items-center gap-1">
            {count > 0 && (
              <Text
                variant="label"
                tone="body"
                allowFontScaling={false}
                className="tracking-normal normal-case"
              >
                {short(count)}
              </Text>
            )}
            <View
              className={cn(
                'w-3/5 max-w-6 rounded-sm',
                count > 0 ? TONE_FILLS[tone] : 'bg-muted/20',
              )}
              style={{ height: Math.max(SHORTEST_BAR, (TALLEST_BAR * count) / peak) }}
            />
            <Text variant="label" allowFontScaling={false} className="tracking-normal">
              {describeMonth(month, 'short').charAt(0)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

export const MonthChart = ({ months }: { months: Months }) => (
  <Card className="gap-5">
    <Series title="Reviews" tone="accent" months={months} of="reviews" />
    <Series title="Deals closed" tone="good" months={months} of="deals" />
  </Card>
)
