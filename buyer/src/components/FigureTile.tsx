import clsx from 'clsx'
import type { ReactNode } from 'react'

const COLORS = { plain: 'text-heading', good: 'text-good', bad: 'text-bad' }

interface FigureTileProps {
  label: string
  value: string
  caption?: string
  tone?: keyof typeof COLORS
}

export function FigureTile({ label, value, caption, tone = 'plain' }: FigureTileProps) {
  return (
    <dl className="flex grow basis-2/5 flex-col gap-1 rounded-card border border-outline bg-card p-3 [overflow-wrap:normal]">
      <dt className="font-heading text-label font-bold uppercase tracking-label text-muted">
        {label}
      </dt>
      <dd className={clsx('font-mono text-figure font-bold', COLORS[tone])}>{value}</dd>
      {caption && <dd className="text-caption text-muted">{caption}</dd>}
    </dl>
  )
}

/** Two tiles to a row, or one where a figure is too wide: an amount must never break in two. */
export function FigureTiles({ children }: { children: ReactNode }) {
  return <div className="flex flex-wrap gap-2">{children}</div>
}
