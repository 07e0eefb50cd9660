import {
  listInvestorConversations,
  type InvestorConversation,
} from '@offmarket/shared/api/conversations'
import { previewOf, subjectOf } from '@offmarket/shared/chat/presentation/words'
import clsx from 'clsx'
import { Link } from 'wouter'
import { Avatar, Card, Loaded, Section, ShowMore } from '@/components'
import { useEndpointPages } from '@/services/api'
import { formatRecent } from '@/services/dates'

function Row({ conversation }: { conversation: InvestorConversation }) {
  const { id, sellerName, investorId, unread, lastMessageAt } = conversation
  return (
    <Link
      href={`/buyer/conversations/${id}`}
      className="flex items-center gap-3 p-3 -outline-offset-2 active:opacity-70"
    >
      <Avatar name={sellerName} />
      <span className="min-w-0 flex-1">
        <span className="flex items-baseline justify-between gap-2">
          <span className="truncate font-heading text-subtitle font-bold text-heading">
            {sellerName}
          </span>
          <span className="shrink-0 text-caption text-muted">{formatRecent(lastMessageAt)}</span>
        </span>
        <span className="block truncate text-caption text-muted">{subjectOf(conversation)}</span>
        <span className="flex items-center justify-between gap-2">
          <span className={clsx('truncate text-small', unread > 0 && 'font-semibold text-heading')}>
            {previewOf(conversation, investorId)}
          </span>
          {unread > 0 && (
            <span
              role="img"
              aria-label={`${unread} unread`}
              className="grid min-h-5 min-w-5 shrink-0 place-items-center rounded-full bg-accent px-1.5 font-heading text-label font-bold text-on-accent"
            >
              {unread}
            </span>
          )}
        </span>
      </span>
    </Link>
  )
}

/** Draws nothing until there is a conversation. */
export function ConversationList() {
  const query = useEndpointPages(listInvestorConversations, { query: { limit: 5 } })
  if (query.data?.length === 0) return null
  return (
    <Section title="Conversations">
      <Loaded query={query} skeleton={[88]}>
        {(conversations) => (
          <Card flush>
            <ul className="divide-y divide-divider">
              {conversations.map((conversation) => (
                <li key={conversation.id}>
                  <Row conversation={conversation} />
                </li>
              ))}
            </ul>
          </Card>
        )}
      </Loaded>
      <ShowMore query={query} />
    </Section>
  )
}
