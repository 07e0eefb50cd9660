import { ApiError } from '@offmarket/shared/api/errors'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { messageOf } from '@/services/toast'
import { cn, type Tone } from '@/theme'
import { Button } from './Button'
import { IconTile, type IconName } from './Icon'
import type { Action } from './Section'
import { Loading, SkeletonRows } from './Skeleton'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  action?: Action & { kind?: 'solid' | 'outline' }
  className?: string
}

export function EmptyState({ icon, title, message, tone, action, className }: EmptyStateProps) {
  return (
    <View className={cn('grow items-center justify-center gap-2 px-4 py-12', className)}>
      <IconTile name={icon} tone={tone} size={64} />
      <Text variant="section" heading={2} className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4 px-7" {...action} />}
    </View>
  )
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        icon="search"
        tone="muted"
        title="This is no longer here"
        message={error.message}
      />
    )
  }
  return (
    <EmptyState
      icon="triangleAlert"
      tone="bad"
      title="This didn't load"
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', kind: 'outline', onPress: onRetry }}
    />
  )
}

export interface Read<Data> {
  data: Data | undefined
  error: Error | null
  isPaused: boolean
  refetch(): unknown
}

/** What stands in for a read that has nothing to show yet. */
export function Pending({ query, skeleton }: { query: Read<unknown>; skeleton?: ReactNode }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifiOff"
        tone="caution"
        title="Not saved on this device yet"
        message="It will load as soon as you have a connection."
      />
    )
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />
  return <Loading>{skeleton ?? <SkeletonRows />}</Loading>
}

interface QueryViewProps<Data> {
  query: Read<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Cached data shows at once and stays through a failed refetch, unless the record has gone. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const gone = query.error instanceof ApiError && query.error.status === 404
  if (query.data === undefined || gone) return <Pending query={query} skeleton={skeleton} />
  return children(query.data)
}
