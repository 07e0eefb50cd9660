import { viewListingAs } from '@offmarket/shared/api/audience'
import type { Conversation } from '@offmarket/shared/api/conversations'
import { getFirstAnswer } from '@offmarket/shared/api/investor-sheet'
import { router } from 'expo-router'
import { Notice } from '@/components/ui'
import { useEndpoint } from '@/services/api'

/** Warns, while a listing's document is attached, if the investor would not be able to open it. */
export function UnseenListingNotice({
  conversation,
  listingId,
}: {
  conversation: Conversation
  listingId: string
}) {
  const { investorId, investorName, inConversation } = conversation
  const view = useEndpoint(
    viewListingAs,
    { params: { id: listingId, investorId } },
    { staleTime: 0, persist: false },
  )
  const answer = useEndpoint(
    getFirstAnswer,
    { params: { id: investorId } },
    { enabled: !inConversation },
  )
  // As the first answer, this very message may be what opens the listing.
  const opensNow =
    !inConversation &&
    answer.data?.listings.some(({ id, hidden }) => id === listingId && !hidden) !== false
  if (!view.data?.hiddenReason || opensNow) return null
  return (
    <Notice
      tone="caution"
      icon="eyeOff"
      message={`${investorName} doesn't see this listing, so this document won't open for them.`}
      actions={[
        { label: 'Who can see this', onPress: () => router.push(`/listing/${listingId}/access`) },
      ]}
    />
  )
}
