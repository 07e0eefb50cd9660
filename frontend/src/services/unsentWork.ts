import { useEffect } from 'react'
import { countOf } from './format'

const counts = new Map<string, number>()

/** Tells sign-out how much of one kind of work, such as "message", the server does not have yet. */
export function useUnsentWork(noun: string, count: number) {
  useEffect(() => {
    if (count > 0) counts.set(noun, count)
    return () => void counts.delete(noun)
  }, [noun, count])
}

/** For example `['2 messages', '1 upload']`. */
export const listUnsentWork = () => [...counts].map(([noun, count]) => countOf(count, noun))
