import { getNews, markNewsSeen, type SeenMark } from '@offmarket/shared/api/reputation'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { api, setEndpointData, useEndpoint } from '@/services/api'
import { useAppActive } from '@/services/appState'
import { useOnline } from '@/services/network'

// The tab and the Profile's rows share this one read, so they cannot disagree.
export const useNews = () => useEndpoint(getNews).data

/** Clears a badge while its screen is in front of the seller: up to `upTo`, or else all of it. */
export function useMarkSeen(
  kind: SeenMark['kind'],
  { shown = true, upTo }: { shown?: boolean; upTo?: string } = {},
) {
  const count = useNews()?.[kind] ?? 0
  const [focused, active, online] = [useIsFocused(), useAppActive(), useOnline()]
  const due = shown && count > 0 && focused && active && online
  useEffect(() => {
    if (!due) return
    api.call(markNewsSeen, { body: { kind, upTo } }).then(
      (news) => setEndpointData(getNews, undefined, news),
      // The badge stays, and the next visit clears it.
      () => undefined,
    )
  }, [due, count, kind, upTo])
}
