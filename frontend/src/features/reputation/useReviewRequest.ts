import type { Conversation } from '@offmarket/shared/api/conversations'
import { getReviewRequest, requestReview } from '@offmarket/shared/api/reviews'
import { REVIEW_REQUEST_MESSAGE } from '@offmarket/shared/reputation/wording'
import { confirm, type MenuItem } from '@/components/ui'
import { setEndpointData, useEndpoint, useEndpointMutation } from '@/services/api'
import { formatDate } from '@/services/format'

/** The item for a conversation's menu, or false where there is nothing to ask for. */
export function useReviewRequest({
  id,
  investorName,
  answered,
  blocked,
}: Conversation): MenuItem | false {
  const request = { params: { id } }
  const possible = answered && !blocked
  const { data } = useEndpoint(getReviewRequest, request, { enabled: possible, staleTime: 0 })
  const asking = useEndpointMutation(requestReview, {
    onSuccess: (asked) => setEndpointData(getReviewRequest, request, asked),
  })

  async function ask() {
    const sure = await confirm({
      title: `Ask ${investorName} for a review?`,
      message: `You can ask once in this conversation. They get this message from you:\n\n“${REVIEW_REQUEST_MESSAGE}”`,
      confirmLabel: 'Send request',
    })
    if (sure) asking.mutate(request)
  }

  if (!possible) return false
  const whyNot =
    data?.state === 'reviewed'
      ? 'They have written one.'
      : data?.askedAt && `You asked on ${formatDate(data.askedAt)}.`
  return {
    label: 'Ask for a review',
    icon: 'star',
    description: whyNot || undefined,
    disabled: Boolean(whyNot) || asking.isPending,
    onPress: ask,
  }
}
