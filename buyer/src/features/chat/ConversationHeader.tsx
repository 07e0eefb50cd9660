import type { InvestorConversation } from '@offmarket/shared/api/conversations'
import { subjectOf } from '@offmarket/shared/chat/presentation/words'
import { ChevronLeft, ChevronRight, House } from 'lucide-react'
import { Link } from 'wouter'
import { Avatar, IconButton } from '@/components'
import { ReportButton } from './ReportButton'

const NAME = 'flex min-h-11 min-w-0 flex-1 items-center gap-2.5'
const SUBJECT = 'flex min-h-11 items-center gap-2 border-y border-divider bg-card px-4 text-small'

export function ConversationHeader({ conversation }: { conversation: InvestorConversation }) {
  const { id, sellerId, sellerName, sellerDeleted, blocked, listingId, listingTitle } = conversation
  const name = (
    <>
      <Avatar name={sellerName} size={36} />
      <h1 className="truncate text-section">{sellerName}</h1>
    </>
  )
  const subject = (
    <>
      <House size={16} className="shrink-0 text-muted" />
      <span className="flex-1 truncate">{subjectOf(conversation)}</span>
    </>
  )
  return (
    <header>
      <div className="flex min-h-14 items-center gap-1 px-2">
        <IconButton icon={ChevronLeft} label="Back" href="/buyer" />
        {sellerDeleted || blocked ? (
          <div className={NAME}>{name}</div>
        ) : (
          <Link href={`/buyer/sellers/${sellerId}`} className={NAME}>
            {name}
          </Link>
        )}
        <ReportButton conversationId={id} />
      </div>
      {listingTitle === null ? (
        <p className={`${SUBJECT} text-muted`}>{subject}</p>
      ) : (
        <Link
          href={`/buyer/listings/${listingId}`}
          className={`${SUBJECT} font-semibold text-heading active:opacity-70`}
        >
          {subject}
          <ChevronRight size={16} className="text-muted" />
        </Link>
      )}
    </header>
  )
}
