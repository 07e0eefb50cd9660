import type { OutgoingFile } from '@offmarket/shared/chat/client'
import { messageProblem } from '@offmarket/shared/chat/message'
import { counterOf, STORAGE_WARNING } from '@offmarket/shared/chat/presentation/words'
import { useRef, type ReactNode } from 'react'
import { View, type TextInput } from 'react-native'
import { IconButton, Input, Notice, Text } from '@/components/ui'
import { composerFieldProps } from '@/services/composerField'
import { haptics } from '@/services/haptics'
import { useChat, useChatState } from './client'

interface ComposerProps {
  conversationId: string
  /** The file that the next message carries. Its label is the message when nothing is typed. */
  attachment?: OutgoingFile & { label: string; failed: boolean }
  /** Draws the attach button, which may offer text for an empty field. */
  renderAttach?(prefill: (text: string) => void): ReactNode
  onSent?(): void
}

export function Composer({ conversationId, attachment, renderAttach, onSent }: ComposerProps) {
  const chat = useChat()
  const draft = useChatState((state) => state.drafts[conversationId] ?? '')
  const storageFailed = useChatState((state) => state.storageFailed)
  const field = useRef<TextInput>(null)
  const counter = counterOf(draft)
  const body = draft.trim() || (attachment?.label ?? '')
  const sendable = messageProblem(body) === null && !attachment?.failed

  function prefill(text: string) {
    // A picker can stay open for long, so the draft is read when it closes.
    const typed = chat.store.getState().drafts[conversationId]?.trim()
    if (!typed || typed === attachment?.label) chat.setDraft(conversationId, text)
  }

  function send() {
    if (!sendable) return
    chat.send(conversationId, body, attachment)
    onSent?.()
    haptics.tap()
    field.current?.focus()
  }

  return (
    <>
      {storageFailed && <Notice tone="caution" message={STORAGE_WARNING} />}
      {counter && (
        <Text
          variant="caption"
          tone={counter.over ? 'bad' : 'muted'}
          aria-live="polite"
          className="text-right"
        >
          {counter.text}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        {renderAttach && <View className="-ml-2.5 -mr-1">{renderAttach(prefill)}</View>}
        <Input
          {...composerFieldProps(send)}
          ref={field}
          label="Message"
          placeholder="Message"
          multiline
          value={draft}
          invalid={counter?.over}
          onChangeText={(text) => chat.setDraft(conversationId, text)}
          className="min-h-11 flex-1 rounded-[22px]"
          inputClassName="max-h-32 px-4 py-2.5 leading-[22px]"
        />
        <IconButton label="Send" icon="arrowUp" kind="solid" disabled={!sendable} onPress={send} />
      </View>
    </>
  )
}
