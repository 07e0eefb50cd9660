import { LEVEL_LABELS, type Level } from '@offmarket/shared/reputation/levels'
import { Award, Sprout } from 'lucide-react'
import { Chip } from '@/components'

export function LevelChip({ level }: { level: Level }) {
  const earned = level !== 'new'
  return (
    <Chip tone={earned ? 'good' : 'muted'} icon={earned ? Award : Sprout}>
      {LEVEL_LABELS[level]}
    </Chip>
  )
}
