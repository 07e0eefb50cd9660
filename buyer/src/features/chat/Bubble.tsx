import type { ChatClient } from '@offmarket/shared/chat/client'
import { splitLinks } from '@offmarket/shared/chat/presentation/links'
import { STATE_WORDS } from '@offmarket/shared/chat/presentation/words'
import type { TimelineMessage } from '@offmarket/shared/chat/timeline'
import { looksLikeWiring, WIRING_CAUTION } from '@offmarket/shared/chat/wiring'
import clsx from 'clsx'
import { Check, CheckCheck, CircleAlert, Clock } from 'lucide-react'
import { memo, type ComponentType } from 'react'
import { Button, Notice } from '@/components'
import { formatTime } from '@/services/dates'

const STATE_ICONS = { sending: Clock, sent: Check, read: CheckCheck, failed: CircleAlert }

export type AttachmentView = ComponentType<{ mediaId: string }>

interface BubbleProps {
  chat: ChatClient
  message: TimelineMessage
  endsGroup: boolean
  Attachment: AttachmentView
}

export const Bubble = memo(function Bubble({ chat, message, endsGroup, Attachment }: BubbleProps) {
  const { id, mine, body, mediaId, state, failure } = message
  const StateIcon = STATE_ICONS[state]
  return (
    <article
      className={clsx(
        'flex flex-col gap-1',
        mine ? 'items-end pl-10' : 'items-start pr-10',
        endsGroup ? 'pb-3' : 'pb-1',
      )}
    >
      <div
        className={clsx(
          'flex max-w-full flex-col gap-1.5 rounded-[18px] border px-3 py-2',
          !mine && 'border-outline bg-card text-heading',
          mine &&
            (failure
              ? 'border-bad bg-card text-heading'
              : 'border-accent bg-accent text-on-accent'),
          endsGroup && (mine ? 'rounded-br-md' : 'rounded-bl-md'),
        )}
      >
        {mediaId && <Attachment mediaId={mediaId} />}
        <div className="flex flex-wrap items-end gap-x-2.5">
          <p dir="auto" className="min-w-0 whitespace-pre-wrap leading-[22px]">
            {splitLinks(body).map(({ text, href }, index) =>
              href ? (
                <a
                  key={index}
                  href={href}
                  target="_blank"
                  rel="noreferrer nofollow"
                  className="underline"
                >
                  {text}
                </a>
              ) : (
                text
              ),
            )}
          </p>
          <span
            className={clsx(
              'ml-auto flex items-center gap-1 whitespace-nowrap text-label leading-[18px]',
              !mine && 'text-muted',
            )}
          >
            <time dateTime={message.createdAt}>{formatTime(message.createdAt)}</time>
            {mine && <StateIcon size={14} role="img" aria-label={STATE_WORDS[state]} />}
          </span>
        </div>
      </div>
      {!mine && looksLikeWiring(body) && <Notice tone="caution">{WIRING_CAUTION}</Notice>}
      {failure && (
        <div className="flex flex-col items-end">
          <p role="alert" className="text-right text-caption text-bad">
            {failure.message}
          </p>
          <div className="-mr-4 flex">
            <Button kind="ghost" small onClick={() => chat.discard(id)}>
              Delete
            </Button>
            <Button kind="ghost" small onClick={() => chat.retry(id)}>
              Retry
            </Button>
          </div>
        </div>
      )}
    </article>
  )
})
