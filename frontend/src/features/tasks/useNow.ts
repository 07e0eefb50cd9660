import { useEffect, useState } from 'react'
import { onAppActiveChange } from '@/services/appState'

const TICK_MS = 10_000

/** Lets a task turn overdue, and tomorrow become today, while its screen is open. */
export function useNow() {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const tick = () => setNow(Date.now())
    const ticks = setInterval(tick, TICK_MS)
    const stop = onAppActiveChange(tick)
    return () => {
      clearInterval(ticks)
      stop()
    }
  }, [])
  return now
}
