import clsx from 'clsx'
import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { TONES, type Tone } from './tones'

interface ChipProps {
  tone?: Tone
  icon?: LucideIcon
  children: ReactNode
}

export function Chip({ tone = 'accent', icon: Icon, children }: ChipProps) {
  return (
    <span
      className={clsx(
        'inline-flex w-fit max-w-full shrink-0 items-center gap-1 rounded-full px-2.5 py-1 font-heading text-label font-bold uppercase tracking-label',
        TONES[tone],
      )}
    >
      {Icon && <Icon size={12} className="shrink-0" />}
      {children}
    </span>
  )
}
