import { Suspense } from 'react'
import { CrashBoundary, Page, Skeleton } from '@/components'
import { useLiveSession } from '@/services/live'
import { useSignedInId } from '@/services/session'
import { Routes } from './Routes'

function Visit() {
  useLiveSession()
  const loading = (
    <Page>
      <Skeleton />
    </Page>
  )
  return (
    <Suspense fallback={loading}>
      <Routes />
    </Suspense>
  )
}

export function App() {
  // Nothing on screen may carry over from one investor to the next.
  return (
    <CrashBoundary key={useSignedInId()}>
      <Visit />
    </CrashBoundary>
  )
}
