import { CloudOff } from 'lucide-react'
import { Component, type ReactNode } from 'react'
import { Button } from './Button'
import { EmptyState } from './States'

/** Mostly meets a page whose script did not arrive, on a bad network or after a new release. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false }

  static getDerivedStateFromError = () => ({ crashed: true })

  override render() {
    if (!this.state.crashed) return this.props.children
    return (
      <main className="grid min-h-dvh place-items-center p-4">
        <EmptyState
          icon={CloudOff}
          tone="bad"
          title="This page did not open"
          action={<Button onClick={() => location.reload()}>Reload</Button>}
        >
          Check your connection and reload. Unsent messages are kept.
        </EmptyState>
      </main>
    )
  }
}
