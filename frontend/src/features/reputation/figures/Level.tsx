import type { Reputation } from '@offmarket/shared/api/reputation'
import {
  describeThreshold,
  LEVEL_LABELS,
  LEVELS,
  nextLevel,
  type Level,
  type Requirement,
} from '@offmarket/shared/reputation/levels'
import { View } from 'react-native'
import {
  Card,
  Chip,
  Divider,
  Icon,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  Text,
  type IconName,
} from '@/components/ui'
import { cn, TONE_FILLS, type Tone } from '@/theme'

const LOOKS: Record<Level, { icon: IconName; tone: Tone }> = {
  new: { icon: 'user', tone: 'muted' },
  established: { icon: 'trendingUp', tone: 'accent' },
  trusted: { icon: 'shieldCheck', tone: 'good' },
  top: { icon: 'award', tone: 'caution' },
}

export const LevelChip = ({ level }: { level: Level }) => (
  <Chip label={LEVEL_LABELS[level]} {...LOOKS[level]} />
)

function RequirementRow({ merit, label, have, need, missing }: Requirement) {
  const write = (figure: number) =>
    merit === 'reviewerRating' ? figure.toFixed(1) : figure.toLocaleString('en-US')
  const figures = missing ? `${write(have)}/${write(need)}` : write(have)
  return (
    <View className="gap-1.5">
      <View className="flex-row items-start gap-2">
        <View className="pt-0.5">
          <Icon
            name={missing ? 'circle' : 'circleCheck'}
            tone={missing ? 'muted' : 'good'}
            size={18}
          />
        </View>
        <Text
          variant="small"
          strong={missing !== null}
          tone={missing ? 'heading' : 'body'}
          className="flex-1"
        >
          {missing ?? label}
        </Text>
        <Text variant="mono" tone={missing ? 'body' : 'good'}>
          {figures}
        </Text>
      </View>
      <ProgressBar
        label={label}
        value={have / need}
        tone={missing ? 'accent' : 'good'}
        className="ml-[26px]"
      />
    </View>
  )
}

export function LevelCard({ reputation }: { reputation: Reputation }) {
  const { level } = reputation
  const { icon, tone } = LOOKS[level]
  const rank = LEVELS.indexOf(level)
  const next = nextLevel(reputation)
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} size={52} />
        <View className="flex-1">
          <Text variant="title">{LEVEL_LABELS[level]}</Text>
          <Text variant="caption">
            Level {rank + 1} of {LEVELS.length}
          </Text>
        </View>
        <View aria-hidden className="flex-row items-end gap-1">
          {LEVELS.map((step, at) => (
            <View
              key={step}
              className={cn('w-1.5 rounded-full', at <= rank ? TONE_FILLS[tone] : 'bg-muted/20')}
              style={{ height: 10 + 7 * at }}
            />
          ))}
        </View>
      </View>
      <Divider />
      {next ? (
        <>
          <Text variant="label" heading={3}>
            To reach {LEVEL_LABELS[next.level]}
          </Text>
          {next.requirements.map((requirement) => (
            <RequirementRow key={requirement.merit} {...requirement} />
          ))}
        </>
      ) : (
        <Text variant="small">This is the highest level. {describeThreshold(level)}</Text>
      )}
    </Card>
  )
}

export const LevelLadder = ({ current }: { current: Level }) => (
  <RowGroup>
    {LEVELS.map((level) => (
      <ListRow
        key={level}
        leading={<IconTile name={LOOKS[level].icon} tone={LOOKS[level].tone} />}
        title={LEVEL_LABELS[level]}
        badge={level === current && <Chip label="You" tone="accent" />}
        subtitle={describeThreshold(level)}
      />
    ))}
  </RowGroup>
)
