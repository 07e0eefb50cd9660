import { Suspense } from 'react'
import { CrashBoundary, Page, Skeleton } from '@/components'
import { useSignedInId } from '@/services/session'
import { Routes } from './Routes'

export function App() {
  const investorId = useSignedInId()
  return (
    <CrashBoundary>
      <Suspense
        fallback={
          <Page>
            <Skeleton />
          </Page>
        }
      >
        {/* Nothing on screen may carry over from one investor to the next. */}
        <Routes key={investorId} />
      </Suspense>
    </CrashBoundary>
  )
}
