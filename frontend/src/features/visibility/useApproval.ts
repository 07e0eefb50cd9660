import { decideApproval } from '@offmarket/shared/api/audience'
import { useEndpointMutation } from '@/services/api'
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
