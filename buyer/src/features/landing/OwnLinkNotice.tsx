import { countVisit } from '@offmarket/shared/api/landing'
import { useMemo } from 'react'
import { Notice } from '@/components'
import { useEndpoint } from '@/services/api'
import { knownSellerId, visitorId } from './visitor'

const LINK = 'inline-flex min-h-11 items-center pr-4 font-semibold text-accent'

/** Counts the visit, and shows itself only to the seller whose link this is. */
export function OwnLinkNotice({ slug }: { slug: string }) {
  const body = useMemo(() => ({ visitorId: visitorId(), sellerId: knownSellerId() }), [])
  const inviteId = useEndpoint(countVisit, { params: { slug }, body }, { staleTime: Infinity }).data
    ?.ownInviteId
  if (!inviteId) return null
  return (
    <Notice>
      <p>This is your own link, as an investor sees it. Your visit is not counted.</p>
      <a className={LINK} href={`offmarket://invite/${inviteId}`}>
        Open in the app
      </a>
      <a className={LINK} href={`/invite/${inviteId}`}>
        Open in this browser
      </a>
    </Notice>
  )
}
