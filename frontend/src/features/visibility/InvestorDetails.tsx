import type { Subject } from '@offmarket/shared/api/endpoint'
import {
  blockInvestor,
  getInvestorSheet,
  unblockInvestor,
  type InvestorSheet,
} from '@offmarket/shared/api/investor-sheet'
import { answerRequest } from '@offmarket/shared/api/join-requests'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { confirmBlock, confirmUnblock } from '@/components/investorPrompts'
import {
  Avatar,
  Button,
  Chip,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  Section,
  Text,
  VerifiedBadge,
} from '@/components/ui'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { formatDate } from '@/services/format'
import { toast } from '@/services/toast'
import { InvestorListings } from './InvestorListings'
import { FRESH } from './parts'
import { listingName } from './wording'

function Identity({ investor }: { investor: InvestorSheet }) {
  const { displayName, verified, verifiedAt, conversationId } = investor
  return (
    <View className="items-center gap-2">
      <Avatar name={displayName} size={72} />
      <Text variant="title" heading={2} className="text-center">
        {displayName}
      </Text>
      {verified ? (
        <VerifiedBadge verifiedAt={verifiedAt} withText />
      ) : (
        <Chip label="Not verified" tone="caution" />
      )}
      <Text variant="caption" className="max-w-80 text-center">
        {verified
          ? 'This service checked who they are. That is not proof of funds.'
          : 'They see nothing of yours until this service verifies them.'}
      </Text>
      {conversationId && (
        <Button
          kind="outline"
          size="small"
          icon="messageCircle"
          label="Open conversation"
          onPress={() => router.navigate(`/conversation/${conversationId}`)}
        />
      )}
    </View>
  )
}

function Origin({ investor }: { investor: InvestorSheet }) {
  const { cameBy, followedAt, firstWroteAt, answeredAt } = investor
  if (!cameBy && !followedAt && !firstWroteAt && !answeredAt) return null
  return (
    <Section title="How they came">
      <RowGroup>
        {cameBy && (
          <ListRow
            icon="link"
            title={
              cameBy.target === 'profile' ? 'Opened your profile link' : 'Opened a listing link'
            }
            subtitle={[
              cameBy.label,
              cameBy.listingTitle !== null && listingName(cameBy.listingTitle),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={formatDate(cameBy.openedAt)}
            onPress={() => router.push(`/invite/${cameBy.inviteId}`)}
          />
        )}
        {followedAt && (
          <ListRow icon="userPlus" title="Followed you" value={formatDate(followedAt)} />
        )}
        {firstWroteAt && (
          <ListRow icon="messageCircle" title="First wrote" value={formatDate(firstWroteAt)} />
        )}
        {answeredAt && <ListRow icon="reply" title="You answered" value={formatDate(answeredAt)} />}
      </RowGroup>
    </Section>
  )
}

function FollowRequest({ investor: { followRequest, displayName } }: { investor: InvestorSheet }) {
  const answer = useEndpointMutation(answerRequest, {
    invalidates: ['followers', 'account', 'access'],
    onSuccess: () => toast.success(`Approved ${displayName}`),
  })
  if (!followRequest) return null
  return (
    <Notice
      tone={followRequest.declined ? 'muted' : 'accent'}
      icon="userPlus"
      title={
        followRequest.declined ? 'You declined their request to follow' : 'Wants to follow you'
      }
      message="Once approved, they see the listings that you share with followers."
    >
      <Button
        kind="outline"
        size="small"
        icon="check"
        label={`Approve ${displayName} as a follower`}
        text="Approve"
        className="mt-2 self-start"
        loading={answer.isPending}
        onPress={() => answer.mutate({ params: { id: followRequest.id }, body: { approve: true } })}
      />
    </Notice>
  )
}

const invalidates: Subject[] = ['conversations', 'listings', 'followers']

function useBlocking({ id, displayName }: InvestorSheet) {
  const block = useEndpointMutation(blockInvestor, { invalidates })
  const unblock = useEndpointMutation(unblockInvestor, { invalidates })
  return {
    isPending: block.isPending,
    async block() {
      if (await confirmBlock(displayName)) block.mutate({ params: { id } })
    },
    async unblock() {
      if (await confirmUnblock(displayName)) unblock.mutate({ params: { id } })
    },
  }
}

function Details({ investor, asFollower }: { investor: InvestorSheet; asFollower: ReactNode }) {
  const { block, unblock, isPending } = useBlocking(investor)
  return (
    <>
      <Identity investor={investor} />
      {investor.blocked && (
        <Notice
          tone="bad"
          icon="ban"
          message="You blocked them. They see none of your listings and cannot write to you."
          actions={[{ label: 'Unblock', onPress: unblock }]}
        />
      )}
      <FollowRequest investor={investor} />
      {investor.followedAt && asFollower}
      <InvestorListings investor={investor} />
      <Origin investor={investor} />
      {!investor.blocked && (
        <Button
          kind="danger"
          icon="ban"
          label={`Block ${investor.displayName}`}
          text="Block"
          loading={isPending}
          onPress={block}
        />
      )}
    </>
  )
}

interface InvestorDetailsProps {
  investorId: string
  /** Shown while they follow the seller: the note, the lists and Remove. */
  asFollower: ReactNode
}

export function InvestorDetails({ investorId, asFollower }: InvestorDetailsProps) {
  const sheet = useEndpoint(getInvestorSheet, { params: { id: investorId } }, FRESH)
  return (
    <Screen title="Investor" backTo="/inbox">
      <QueryView query={sheet}>
        {(investor) => <Details investor={investor} asFollower={asFollower} />}
      </QueryView>
    </Screen>
  )
}
