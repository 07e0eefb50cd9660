import { answerRequest, listRequests, type JoinRequest } from '@offmarket/shared/api/join-requests'
import { router } from 'expo-router'
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Text,
  VerifiedBadge,
} from '@/components/ui'
import { useEndpoint, useEndpointMutation, useEndpointPages } from '@/services/api'
import { countOf, formatRelative } from '@/services/format'
import { toast } from '@/services/toast'

interface AnswerButtonsProps {
  /** The request's id. */
  id: string
  name: string
  declined?: boolean
}

export function AnswerButtons({ id, name, declined }: AnswerButtonsProps) {
  const send = (approve: boolean) => answer.mutate({ params: { id }, body: { approve } })
  const answer = useEndpointMutation(answerRequest, {
    invalidates: ['followers', 'account', 'access'],
    onSuccess({ approved }): void {
      if (approved) toast.success(`Approved ${name}`)
      else toast.info(`Declined ${name}`, { label: 'Approve instead', onPress: () => send(true) })
    },
  })
  const button = (text: string, approve: boolean) =>
    ({
      text,
      label: `${text} ${name}`,
      size: 'small',
      disabled: answer.isPending,
      loading: answer.isPending && answer.variables.body.approve === approve,
      onPress: () => send(approve),
    }) as const
  return (
    <ButtonRow>
      {!declined && <Button {...button('Decline', false)} kind="outline" className="grow" />}
      <Button
        {...button('Approve', true)}
        kind="ghost"
        icon="check"
        className="grow border-accent bg-accent/10"
      />
    </ButtonRow>
  )
}

function inWords({ reason, grants, linkLabel, listingTitle }: JoinRequest) {
  const wish = grants === 'follow' ? 'Wants to follow you' : `Wants to join “${listingTitle}”`
  const by = linkLabel ? `, by your link “${linkLabel}”` : ''
  return {
    follow: `${wish}. Followers see the listings that you share with followers.`,
    approval_link: `${wish}${by}.`,
    someone_elses_link: `${wish}, by the personal link that you made for ${linkLabel ?? 'someone else'}.`,
    removed_before: `${wish}${by}. You removed them as a follower before.`,
  }[reason]
}

function RequestCard({ request }: { request: JoinRequest }) {
  const { id, displayName, verifiedAt } = request.investor
  return (
    <Card className="gap-3 pt-1">
      <ListRow
        className="-mb-2"
        leading={<Avatar name={displayName} size={40} />}
        title={displayName}
        badge={<VerifiedBadge verifiedAt={verifiedAt} />}
        subtitle={formatRelative(request.createdAt)}
        onPress={() => router.push(`/investor/${id}`)}
      />
      <Text variant="small">{inWords(request)}</Text>
      <AnswerButtons id={request.id} name={displayName} />
    </Card>
  )
}

export function RequestQueue() {
  const requests = useEndpointPages(listRequests)
  return (
    <PagedList
      query={requests}
      keyOf={(request) => request.id}
      renderItem={(request) => <RequestCard key={request.id} request={request} />}
      empty={
        <EmptyState
          icon="userCheck"
          title="Nobody is waiting"
          message="Requests to follow you, and joins that need your approval, show here."
        />
      }
    />
  )
}

/** Draws nothing while nobody waits. */
export function RequestsBanner() {
  const total = useEndpoint(listRequests, { query: { limit: 1 } }).data?.total
  if (!total) return null
  return (
    <Card className="border-caution/25 py-0">
      <ListRow
        icon="userPlus"
        title={`${countOf(total, 'request')} to join`}
        onPress={() => router.push('/requests')}
      />
    </Card>
  )
}
