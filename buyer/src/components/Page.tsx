import { onlineManager } from '@tanstack/react-query'
import { ChevronLeft, CircleUserRound, WifiOff } from 'lucide-react'
import { useEffect, useSyncExternalStore, type ReactNode } from 'react'
import { Link } from 'wouter'
import icon from '@/icon.svg'
import { useSignedInId } from '@/services/session'
import { IconButton } from './Button'

export function OfflineBanner() {
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
  if (online) return null
  return (
    <p
      role="status"
      className="flex items-center justify-center gap-2 bg-caution/10 px-4 py-2 text-caption font-semibold text-caution"
    >
      <WifiOff size={14} /> You are offline
    </p>
  )
}

interface PageProps {
  /** The page's main heading. The browser tab never shows it, so that no deal is left in the history. */
  title?: string
  /** Where the back arrow leads. */
  back?: string
  /** Stays at the bottom of the screen: the page's main action. */
  footer?: ReactNode
  children: ReactNode
}

export function Page({ title, back, footer, children }: PageProps) {
  const signedIn = useSignedInId() !== null
  useEffect(() => {
    window.scrollTo(0, 0)
  }, [])

  return (
    <div className="mx-auto flex min-h-dvh max-w-column flex-col">
      <header className="flex h-14 items-center px-2">
        {back && <IconButton icon={ChevronLeft} label="Back" href={back} />}
        <Link
          href="/buyer"
          className="mr-auto flex min-h-11 items-center gap-2 px-2 font-heading text-subtitle font-bold text-heading"
        >
          {!back && <img src={icon} alt="" className="size-7" />}
          Off Market
        </Link>
        {signedIn && <IconButton icon={CircleUserRound} label="Account" href="/buyer/account" />}
      </header>
      <OfflineBanner />
      <main className="flex flex-1 flex-col gap-4 p-4 pb-8 pt-2">
        {title && <h1 className="text-display">{title}</h1>}
        {children}
      </main>
      {footer && (
        <footer className="sticky bottom-0 flex flex-col gap-2 border-t border-divider bg-screen px-4 pb-[max(12px,env(safe-area-inset-bottom))] pt-3">
          {footer}
        </footer>
      )}
    </div>
  )
}
