import { getConversation, type Conversation } from '@offmarket/shared/api/conversations'
import { ApiError } from '@offmarket/shared/api/errors'
import { useLocalSearchParams } from 'expo-router'
import { memo, useState } from 'react'
import { EmptyState, IconButton, QueryView, Screen } from '@/components/ui'
import {
  BlockedBar,
  Composer,
  ComposerNotices,
  ConversationTitle,
  ListingLink,
  MessageList,
  ReportSheet,
  UnseenListingNotice,
  useConversationMenu,
  useIsSending,
} from '@/features/chat'
import { useRecentConversations } from '@/features/inbox'
import {
  AttachButton,
  ChatAttachment,
  PendingAttachment,
  UnstampedNotice,
  useChatUpload,
} from '@/features/media'
import { useReviewRequest } from '@/features/reputation'
import { AddressRequests, FirstAnswerNotice, useTakeBackApproval } from '@/features/visibility'
import { useEndpoint } from '@/services/api'

/** Apart from `Reply`, which would otherwise be drawn again on every send. */
const FirstAnswer = ({ conversation }: { conversation: Conversation }) => (
  <FirstAnswerNotice conversation={conversation} answering={useIsSending(conversation.id)} />
)

function Reply({ conversation }: { conversation: Conversation }) {
  const { id, listingId, investorId } = conversation
  const { attachment, markSent } = useChatUpload(id)
  return (
    <>
      <ComposerNotices>
        <UnstampedNotice conversation={conversation} mediaId={attachment?.mediaId} />
        <AddressRequests investorId={investorId} />
        {!conversation.inConversation && <FirstAnswer conversation={conversation} />}
        {listingId && attachment?.fromListing && (
          <UnseenListingNotice conversation={conversation} listingId={listingId} />
        )}
      </ComposerNotices>
      <PendingAttachment conversationId={id} />
      <Composer
        conversationId={id}
        attachment={attachment && { ...attachment, docType: attachment.docType ?? null }}
        renderAttach={(prefill) => (
          <AttachButton conversationId={id} listingId={listingId} onAttach={prefill} />
        )}
        onSent={markSent}
      />
    </>
  )
}

const OpenConversation = memo(function OpenConversation({
  conversation,
}: {
  conversation: Conversation
}) {
  const { id, blocked } = conversation
  const [reporting, setReporting] = useState(false)
  const openMenu = useConversationMenu(conversation, () => setReporting(true))
  const askForReview = useReviewRequest(conversation)
  const takeBackApproval = useTakeBackApproval(conversation)
  return (
    <Screen
      scroll={false}
      backTo="/inbox"
      titleContent={<ConversationTitle conversation={conversation} />}
      actions={
        <IconButton
          label="More"
          icon="ellipsisVertical"
          onPress={() => openMenu([takeBackApproval, askForReview])}
        />
      }
      offlineMessage="Messages are sent when you're back."
      footer={
        blocked ? <BlockedBar conversation={conversation} /> : <Reply conversation={conversation} />
      }
    >
      <ListingLink conversation={conversation} />
      <MessageList conversationId={id} Attachment={ChatAttachment} />
      {reporting && <ReportSheet conversation={conversation} onClose={() => setReporting(false)} />}
    </Screen>
  )
})

export function ConversationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useEndpoint(getConversation, { params: { id } })
  const hidden = query.error instanceof ApiError && query.error.status === 404
  const inInbox = useRecentConversations().find((row) => row.id === id)
  const conversation = query.data ?? inInbox
  if (conversation && !hidden) return <OpenConversation key={id} conversation={conversation} />
  return (
    <Screen title="Conversation" backTo="/inbox">
      {hidden ? (
        <EmptyState
          icon="eyeOff"
          tone="muted"
          title="This conversation is not available"
          message="If the investor has lost their verification, it comes back when they regain it."
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  )
}
