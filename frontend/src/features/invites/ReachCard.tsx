import type { Reach } from '@offmarket/shared/api/invites'
import { reachInWords, type ReachLine } from '@offmarket/shared/invites/wording'
import { View } from 'react-native'
import { Card, Icon, Text, type IconName } from '@/components/ui'

const ICONS: Record<ReachLine['about'], IconName> = {
  join: 'badgeCheck',
  others: 'users',
  answer: 'messageCircle',
  limit: 'lock',
}

interface ReachCardProps {
  reach: Reach
  title?: string
  /** The link's own options, in words. */
  guards?: string[]
}

export function ReachCard({ reach, title = 'What this link opens', guards = [] }: ReachCardProps) {
  const lines = reachInWords(reach)
  if (guards.length > 0) lines.push({ about: 'limit', text: guards.join(' ') })
  return (
    <Card className="gap-3">
      <Text variant="label" heading={2}>
        {title}
      </Text>
      {lines.map(({ about, text }) => (
        <View key={text} className="flex-row gap-3">
          <View className="pt-0.5">
            <Icon name={ICONS[about]} tone="accent" size={18} />
          </View>
          <Text variant="small" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  )
}
