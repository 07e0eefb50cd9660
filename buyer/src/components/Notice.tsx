import clsx from 'clsx'
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { TONES, type Tone } from './tones'

const ICONS = {
  accent: Info,
  muted: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  bad: CircleAlert,
}

interface NoticeProps {
  tone?: Tone
  icon?: LucideIcon
  children?: ReactNode
}

/** Draws nothing without children, so that `<Notice tone="bad">{error?.message}</Notice>` can stay in place. */
export function Notice({ tone = 'accent', icon: Icon = ICONS[tone], children }: NoticeProps) {
  if (!children) return null
  return (
    // The tint lies on a card's colour, since it turns muddy on the light ground.
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className="overflow-hidden rounded-field border border-outline bg-card"
    >
      <div className={clsx('flex gap-2.5 p-3 text-left text-small', TONES[tone])}>
        <Icon size={18} className="mt-0.5 shrink-0" />
        <div className="min-w-0 flex-1 text-body">{children}</div>
      </div>
    </div>
  )
}
