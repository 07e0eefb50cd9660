import clsx from 'clsx'
import type { ReactNode } from 'react'

interface CardProps {
  /** Lets rows or a photo run to the edge. */
  flush?: boolean
  className?: string
  children: ReactNode
}

export function Card({ flush, className, children }: CardProps) {
  return (
    <div
      className={clsx(
        'rounded-card border border-outline bg-card',
        flush ? 'overflow-hidden' : 'flex flex-col gap-4 p-4',
        className,
      )}
    >
      {children}
    </div>
  )
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title} className="mt-2 flex flex-col gap-3">
      <h2 className="text-label uppercase tracking-label text-muted">{title}</h2>
      {children}
    </section>
  )
}
