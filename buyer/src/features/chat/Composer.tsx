import type { InvestorConversation } from '@offmarket/shared/api/conversations'
import type { ChatClient } from '@offmarket/shared/chat/client'
import { messageProblem } from '@offmarket/shared/chat/message'
import { counterOf, STORAGE_WARNING } from '@offmarket/shared/chat/presentation/words'
import clsx from 'clsx'
import { ArrowUp } from 'lucide-react'
import type { KeyboardEvent } from 'react'
import { useStore } from 'zustand'
import { IconButton, Notice } from '@/components'

export function Composer({
  chat,
  conversation,
}: {
  chat: ChatClient
  conversation: InvestorConversation
}) {
  const { id, blocked, sellerDeleted } = conversation
  const draft = useStore(chat.store, (state) => state.drafts[id] ?? '')
  const storageFailed = useStore(chat.store, (state) => state.storageFailed)
  if (sellerDeleted) return <Notice tone="muted">This seller has deleted their account.</Notice>
  if (blocked) return <Notice tone="muted">This seller is not taking messages from you.</Notice>

  const counter = counterOf(draft)
  const sendable = messageProblem(draft) === null

  function onKeyDown(event: KeyboardEvent) {
    // A phone's keyboard has no Shift+Enter, so there Enter starts a new line.
    const sends = event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing
    if (!sends || matchMedia('(pointer: coarse)').matches) return
    event.preventDefault()
    if (sendable) chat.send(id, draft.trim())
  }

  return (
    <>
      <Notice tone="caution">{storageFailed && STORAGE_WARNING}</Notice>
      {counter && (
        <p
          role="status"
          className={clsx('text-right text-caption', counter.over ? 'text-bad' : 'text-muted')}
        >
          {counter.text}
        </p>
      )}
      <div className="flex items-end gap-2">
        <textarea
          aria-label="Message"
          placeholder="Message"
          rows={1}
          value={draft}
          onChange={({ target }) => chat.setDraft(id, target.value)}
          onKeyDown={onKeyDown}
          className="max-h-36 min-h-11 min-w-0 flex-1 resize-none rounded-sheet border border-border bg-raised px-4 py-2.5 leading-[22px] text-heading -outline-offset-1 [field-sizing:content] placeholder:text-muted"
        />
        <IconButton
          kind="solid"
          icon={ArrowUp}
          label="Send"
          disabled={!sendable}
          // Keeps the focus in the field, and with it the keyboard.
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => chat.send(id, draft.trim())}
        />
      </div>
    </>
  )
}
