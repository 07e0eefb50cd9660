import { decideApproval, listAddressRequests } from '@offmarket/shared/api/audience'
import type { Conversation } from '@offmarket/shared/api/conversations'
import type { MenuItem } from '@/components/ui'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { toast } from '@/services/toast'

export function useApproval() {
  const decision = useEndpointMutation(decideApproval, {
    invalidates: ['listings'],
    onSuccess: ({ displayName, state }) =>
      toast.success(`${displayName} is ${state === 'approved' ? 'approved' : 'not approved'}`),
  })
  return {
    isPending: decision.isPending,
    decide: (listingId: string, investorId: string, state: 'approved' | 'declined') =>
      decision.mutate({ params: { id: listingId, investorId }, body: { state } }),
  }
}

/** The item for a conversation's menu, or false unless the investor is approved for its listing. */
export function useTakeBackApproval({ listingId, investorId }: Conversation): MenuItem | false {
  const { decide, isPending } = useApproval()
  const { data } = useEndpoint(
    listAddressRequests,
    { query: { listingId: listingId ?? undefined, investorId, state: 'approved' } },
    { enabled: Boolean(listingId) },
  )
  if (!listingId || !data?.items.length) return false
  return {
    label: 'Take back approval',
    icon: 'keyRound',
    description: 'Hides a withheld address again. Files you sent stay open.',
    disabled: isPending,
    onPress: () => decide(listingId, investorId, 'declined'),
  }
}
