import clsx from 'clsx'

const COLORS = { plain: 'text-heading', good: 'text-good', bad: 'text-bad' }

interface FigureTileProps {
  label: string
  value: string
  caption?: string
  tone?: keyof typeof COLORS
}

export function FigureTile({ label, value, caption, tone = 'plain' }: FigureTileProps) {
  return (
    <dl className="flex flex-col gap-1 rounded-card border border-outline bg-card p-3">
      <dt className="font-heading text-label font-bold uppercase tracking-label text-muted">
        {label}
      </dt>
      <dd className={clsx('font-mono text-figure font-bold', COLORS[tone])}>{value}</dd>
      {caption && <dd className="text-caption text-muted">{caption}</dd>}
    </dl>
  )
}
