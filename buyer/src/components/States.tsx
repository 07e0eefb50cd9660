import type { ApiError } from '@offmarket/shared/api/errors'
import clsx from 'clsx'
import { CloudOff, EyeOff, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button, ButtonLink } from './Button'
import { TONES, type Tone } from './tones'

interface EmptyStateProps {
  icon: LucideIcon
  tone?: Tone
  title: string
  action?: ReactNode
  children: ReactNode
}

export function EmptyState({
  icon: Icon,
  tone = 'accent',
  title,
  action,
  children,
}: EmptyStateProps) {
  return (
    <div className="flex flex-col items-center gap-2 py-6 text-center">
      <span className={clsx('mb-2 grid size-16 place-items-center rounded-sheet', TONES[tone])}>
        <Icon size={28} />
      </span>
      <h2 className="text-title">{title}</h2>
      <p className="max-w-sm text-muted">{children}</p>
      {action && <div className="mt-3 flex flex-col gap-2">{action}</div>}
    </div>
  )
}

/** One block for each height, in pixels. */
export function Skeleton({ heights = [40, 160, 72] }: { heights?: number[] }) {
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="flex flex-col gap-4 motion-safe:animate-pulse"
    >
      {heights.map((height, index) => (
        <div key={index} style={{ height }} className="rounded-card bg-divider" />
      ))}
    </div>
  )
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: ApiError | null; refetch(): unknown }
  skeleton?: number[]
  /** Names what was asked for, should the server say that it is hidden or gone. */
  what?: string
  children(data: Data): ReactNode
}

/** Draws a read's loading and error states, and its data once there is any. */
export function Loaded<Data>({ query, skeleton, what = 'page', children }: LoadedProps<Data>) {
  const { data, error, refetch } = query
  if (data !== undefined) return children(data)
  if (!error) return <Skeleton heights={skeleton} />
  if (error.status === 404 || error.status === 400) {
    return (
      <EmptyState
        icon={EyeOff}
        tone="muted"
        title={`This ${what} is not available`}
        action={
          <ButtonLink kind="outline" href="/buyer">
            Go to your deals
          </ButtonLink>
        }
      >
        It may have been taken down, or it is not shared with you.
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="bad"
      title="That did not load"
      action={
        <Button kind="outline" onClick={() => refetch()}>
          Try again
        </Button>
      }
    >
      {error.message}
    </EmptyState>
  )
}

interface Pages {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage(): unknown
}

export function ShowMore({ query }: { query: Pages }) {
  if (!query.hasNextPage) return null
  return (
    <Button
      kind="outline"
      small
      busy={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      Show more
    </Button>
  )
}
