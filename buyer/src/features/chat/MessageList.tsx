import type { ChatClient } from '@offmarket/shared/chat/client'
import { createReader } from '@offmarket/shared/chat/presentation/reader'
import { rowsOf } from '@offmarket/shared/chat/presentation/rows'
import { hasOlder, threadOf } from '@offmarket/shared/chat/state'
import { focusManager } from '@tanstack/react-query'
import { ArrowDown, MessageCircle } from 'lucide-react'
import { useEffect, useMemo, useRef, useState, useSyncExternalStore, type UIEvent } from 'react'
import { useStore } from 'zustand'
import { Button, EmptyState, Skeleton } from '@/components'
import { formatDay } from '@/services/dates'
import { Bubble, type AttachmentView } from './Bubble'

const AT_END_WITHIN_PX = 80
const LOAD_OLDER_WITHIN_PX = 600
const LINE = 'py-3 text-center font-heading text-label font-bold uppercase tracking-label'

interface MessageListProps {
  chat: ChatClient
  conversationId: string
  Attachment: AttachmentView
}

export function MessageList({ chat, conversationId: id, Attachment }: MessageListProps) {
  const messages = useStore(chat.store, (state) => chat.timeline(state, id))
  const thread = useStore(chat.store, (state) => threadOf(state, id))
  const reader = useMemo(() => createReader(chat, id), [chat, id])
  const { newAfterSeq, unseen } = useStore(reader.store)
  const rows = useMemo(() => rowsOf(messages, newAfterSeq), [messages, newAfterSeq])
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
  const [atEnd, setAtEnd] = useState(true)
  const scroller = useRef<HTMLDivElement>(null)

  useEffect(() => chat.open(id), [chat, id])
  useEffect(() => reader.follow(inFront && atEnd), [reader, inFront, atEnd])

  const jumpToEnd = () => scroller.current?.scrollTo({ top: 0 })
  const justSent = messages.at(-1)?.state === 'sending' && messages.at(-1)?.id
  useEffect(() => {
    if (justSent) jumpToEnd()
  }, [justSent])

  function onScroll({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent) {
    setAtEnd(-scrollTop < AT_END_WITHIN_PX)
    const nearTop = scrollHeight - clientHeight + scrollTop < LOAD_OLDER_WITHIN_PX
    if (nearTop && thread.older === 'idle') void chat.loadOlder(id)
  }

  return (
    <div className="relative min-h-0 flex-1">
      {/* A reversed column scrolls from its end, so older pages and the keyboard move nothing. */}
      <div
        ref={scroller}
        onScroll={onScroll}
        tabIndex={0}
        role="log"
        aria-label="Messages"
        className="flex h-full flex-col-reverse overflow-y-auto overscroll-contain px-4 -outline-offset-2"
      >
        <div className="flex flex-col">
          {hasOlder(thread) && (
            <Button
              kind="ghost"
              small
              busy={thread.older === 'loading'}
              onClick={() => void chat.loadOlder(id)}
            >
              Show earlier messages
            </Button>
          )}
          {rows.map((row) => {
            if (row.type === 'day')
              return (
                <p key={row.key} className={`${LINE} text-muted`}>
                  {formatDay(row.at)}
                </p>
              )
            if (row.type === 'new')
              return (
                <p key={row.key} className={`${LINE} text-accent`}>
                  New messages
                </p>
              )
            return (
              <Bubble
                key={row.key}
                {...{ chat, Attachment }}
                message={row.message}
                endsGroup={row.endsGroup}
              />
            )
          })}
          {thread.status === 'loading' && rows.length === 0 && <Skeleton heights={[44, 64, 44]} />}
          {thread.status === 'error' && (
            <Button kind="ghost" small onClick={() => void chat.refresh(id)}>
              Messages did not load. Try again
            </Button>
          )}
        </div>
        {thread.status === 'ready' && rows.length === 0 && (
          <div className="my-auto">
            <EmptyState icon={MessageCircle} title="Say hello">
              Tell the seller who you are and what you are looking for.
            </EmptyState>
          </div>
        )}
      </div>
      {!atEnd && (
        <Button
          small
          kind="outline"
          icon={ArrowDown}
          onClick={jumpToEnd}
          className="absolute bottom-3 right-4 bg-card"
        >
          {unseen > 0 ? `${unseen} new` : 'Latest'}
        </Button>
      )}
    </div>
  )
}
