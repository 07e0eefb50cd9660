import { getInvestorConversation } from '@offmarket/shared/api/conversations'
import { Loaded, OfflineBanner, Page, Skeleton } from '@/components'
import { VerifiedOnly } from '@/features/account'
import { Composer, ConversationHeader, MessageList } from '@/features/chat'
import { Attachment } from '@/features/media'
import { ReviewPrompt } from '@/features/reviews'
import { useEndpoint } from '@/services/api'
import { useChatClient } from '@/services/live'

function Conversation({ id }: { id: string }) {
  const query = useEndpoint(getInvestorConversation, { params: { id } })
  const chat = useChatClient()
  const conversation = query.data
  if (!conversation || !chat) {
    return (
      <Page back="/buyer">
        <Loaded query={query} what="conversation">
          {() => <Skeleton />}
        </Loaded>
      </Page>
    )
  }
  return (
    <main className="mx-auto flex h-dvh max-w-column flex-col">
      <ConversationHeader conversation={conversation} />
      <OfflineBanner />
      <MessageList chat={chat} conversationId={conversation.id} Attachment={Attachment} />
      <div className="flex flex-col gap-2 border-t border-divider px-4 pb-[max(12px,env(safe-area-inset-bottom))] pt-3">
        <ReviewPrompt conversation={conversation} />
        <Composer chat={chat} conversation={conversation} />
      </div>
    </main>
  )
}

export default function ConversationPage({ params }: { params: { id: string } }) {
  return (
    <VerifiedOnly>
      <Conversation key={params.id} id={params.id} />
    </VerifiedOnly>
  )
}
