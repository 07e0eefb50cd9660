import type { ChatClient } from '@offmarket/shared/chat/client'
import { splitLinks, type TextPart } from '@offmarket/shared/chat/presentation/links'
import { STATE_WORDS } from '@offmarket/shared/chat/presentation/words'
import type { TimelineMessage } from '@offmarket/shared/chat/timeline'
import { looksLikeWiring, WIRING_CAUTION } from '@offmarket/shared/chat/wiring'
import { memo, type ComponentType } from 'react'
import { Linking, Pressable, View } from 'react-native'
import { Button, confirm, Icon, Notice, showMenu, Text } from '@/components/ui'
import { copyText } from '@/services/clipboard'
import { formatDateTime, formatTime } from '@/services/format'
import { toast } from '@/services/toast'
import { cn } from '@/theme'

const STATE_ICONS = {
  sending: 'clock',
  sent: 'check',
  read: 'checkCheck',
  failed: 'circleAlert',
} as const
const LINKS_IN_MENU = 3

export type AttachmentView = ComponentType<{ mediaId: string }>

const openLink = (href: string) =>
  Linking.openURL(href).catch(() => toast.error('No app on this device opens that link.'))

/** Links are repeated here because a screen reader hears the bubble as one piece. */
function showOptions({ body, createdAt }: TimelineMessage, parts: TextPart[]) {
  const links = new Map(parts.flatMap(({ text, href }) => (href ? [[text, href]] : [])))
  showMenu(formatDateTime(createdAt), [
    { label: 'Copy', icon: 'copy', onPress: () => copyText(body, 'Message copied') },
    ...[...links].slice(0, LINKS_IN_MENU).map(([text, href]) => ({
      label: `Open ${text}`,
      icon: 'externalLink' as const,
      onPress: () => openLink(href),
    })),
  ])
}

const RELEASES_OTHERS =
  'Messages waiting for its file are then sent. To stop those too, delete them first.'

function DeleteButton({ chat, id, warning }: { chat: ChatClient; id: string; warning?: string }) {
  async function discard() {
    const title = 'Delete this unsent message?'
    if (!(await confirm({ title, message: warning, confirmLabel: 'Delete', danger: true }))) return
    if (!chat.discard(id)) toast.info('It is already on its way, and cannot be deleted.')
  }
  return <Button kind="ghost" size="small" label="Delete" className="px-2" onPress={discard} />
}

function Failure({ chat, id, reason }: { chat: ChatClient; id: string; reason: string }) {
  return (
    <View className="items-end">
      <Text variant="caption" tone="bad" role="alert" className="text-right">
        {reason}
      </Text>
      <View className="-mr-2 flex-row">
        <DeleteButton chat={chat} id={id} />
        <Button
          kind="ghost"
          size="small"
          label="Retry"
          icon="refreshCw"
          className="px-2"
          onPress={() => chat.retry(id)}
        />
      </View>
    </View>
  )
}

/** Apart from its frame, which changes when the next message comes. */
const Words = memo(function Words({
  message,
  filled,
}: {
  message: TimelineMessage
  filled: boolean
}) {
  const { mine, body, state, createdAt } = message
  const parts = splitLinks(body)
  const tone = filled ? 'on-accent' : 'heading'
  const options = () => showOptions(message, parts)
  return (
    <Pressable
      accessibilityHint="Shows options, such as Copy"
      onPress={options}
      onLongPress={options}
      className="min-h-[42px] flex-row flex-wrap items-end gap-x-2.5 px-3.5 py-2.5 active:opacity-70"
    >
      <Text tone={tone} className="shrink leading-[22px]">
        {parts.map(({ text, href }, index) =>
          href ? (
            <Text
              key={index}
              role="link"
              tone={filled ? tone : 'accent'}
              onPress={() => void openLink(href)}
              className="leading-[22px] underline"
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      <View className="ml-auto flex-row items-center gap-1">
        <Text
          variant="caption"
          tone={filled ? tone : 'muted'}
          className="text-[11px] leading-[18px]"
        >
          {formatTime(createdAt)}
        </Text>
        {mine && (
          <View role="img" aria-label={STATE_WORDS[state]}>
            <Icon name={STATE_ICONS[state]} tone={filled ? tone : 'bad'} size={14} />
          </View>
        )}
      </View>
    </Pressable>
  )
})

interface BubbleProps {
  chat: ChatClient
  message: TimelineMessage
  endsGroup: boolean
  /** The conversation's last message spells its state out. */
  last: boolean
  Attachment: AttachmentView
}

export const Bubble = memo(function Bubble({
  chat,
  message,
  endsGroup,
  last,
  Attachment,
}: BubbleProps) {
  const { id, mine, body, mediaId, state, failure, held } = message
  const filled = mine && !failure

  return (
    <View
      testID="message"
      className={cn(
        'gap-1',
        mine ? 'items-end pl-10' : 'items-start pr-10',
        endsGroup ? 'pb-3' : 'pb-1',
      )}
    >
      <View
        className={cn(
          'max-w-full rounded-[20px] border',
          filled ? 'border-accent bg-accent' : 'border-outline bg-card',
          failure && 'border-bad',
          mediaId && 'w-64',
          endsGroup && (mine ? 'rounded-br-md' : 'rounded-bl-md'),
        )}
      >
        {mediaId && (
          <View className="px-1 pt-1">
            <Attachment key={mediaId} mediaId={mediaId} />
          </View>
        )}
        <Words message={message} filled={filled} />
      </View>
      {!mine && looksLikeWiring(body) && (
        <Notice tone="caution" message={WIRING_CAUTION} className="self-stretch" />
      )}
      {failure && <Failure chat={chat} id={id} reason={failure.message} />}
      {filled && last && (
        <Text variant="caption" aria-live="polite">
          {STATE_WORDS[state]}
        </Text>
      )}
      {held && (
        <View className="-mr-2">
          <DeleteButton
            chat={chat}
            id={id}
            warning={mediaId && !last ? RELEASES_OTHERS : undefined}
          />
        </View>
      )}
    </View>
  )
})
