import type { Funnel } from '@offmarket/shared/api/invites'
import { Pressable, View } from 'react-native'
import { Card, Text } from '@/components/ui'
import { cn, TONE_FILLS, type Tone } from '@/theme'

export type Step = keyof Funnel

export const STEPS: Record<Step, { label: string; tone: Tone }> = {
  opened: { label: 'Opened', tone: 'muted' },
  waitingVerification: { label: 'Waiting for verification', tone: 'caution' },
  waitingApproval: { label: 'Waiting for you', tone: 'caution' },
  joined: { label: 'Joined', tone: 'accent' },
  wrote: { label: 'Wrote', tone: 'accent' },
  bought: { label: 'Bought', tone: 'good' },
}

interface FunnelCardProps {
  funnel: Funnel
  selected: Step
  onSelect: (step: Step) => void
}

export function FunnelCard({ funnel, selected, onSelect }: FunnelCardProps) {
  const steps = (Object.keys(STEPS) as Step[]).filter(
    (step) => step !== 'waitingApproval' || funnel[step] > 0 || step === selected,
  )
  return (
    <Card role="radiogroup" aria-label="Show the people who" className="p-2">
      {steps.map((step) => (
        <Pressable
          key={step}
          role="radio"
          aria-checked={step === selected}
          aria-label={`${STEPS[step].label}, ${funnel[step]}`}
          onPress={() => onSelect(step)}
          className={cn(
            'min-h-11 justify-center gap-1 rounded-field px-2 pb-2 pt-1 active:opacity-70',
            step === selected && 'bg-accent/10',
          )}
        >
          <View className="flex-row items-center justify-between gap-2">
            <Text
              variant="small"
              tone={step === selected ? 'heading' : 'body'}
              className="shrink font-title"
            >
              {STEPS[step].label}
            </Text>
            <Text variant="figure" tone={funnel[step] ? 'heading' : 'muted'}>
              {funnel[step].toLocaleString('en-US')}
            </Text>
          </View>
          <View className="h-1 overflow-hidden rounded-full bg-muted/20">
            <View
              className={cn('h-full rounded-full', TONE_FILLS[STEPS[step].tone])}
              style={{ width: `${(100 * funnel[step]) / Math.max(funnel.opened, 1)}%` }}
            />
          </View>
        </Pressable>
      ))}
    </Card>
  )
}
