import { createReader } from '@offmarket/shared/chat/presentation/reader'
import { rowsOf, type ChatRow } from '@offmarket/shared/chat/presentation/rows'
import { threadOf, type Thread } from '@offmarket/shared/chat/state'
import { FlashList } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import { memo, useCallback, useEffect, useMemo } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Badge, Button, EmptyState, IconButton, Loading, Skeleton, Text } from '@/components/ui'
import { useAppActive } from '@/services/appState'
import { formatDay } from '@/services/format'
import { useOnline } from '@/services/network'
import { Bubble, type AttachmentView } from './Bubble'
import { useChat, useChatState } from './client'
import { useChatScroll } from './useChatScroll'

const PADDING = { paddingHorizontal: 16 }
const keyOf = (row: ChatRow) => row.key
const typeOf = (row: ChatRow) => (row.type === 'message' && row.message.mediaId ? 'file' : row.type)

const DayLine = ({ at }: { at: string }) => (
  <Text variant="label" className="pb-3 pt-2 text-center">
    {formatDay(at)}
  </Text>
)

const NewLine = () => (
  <View className="flex-row items-center gap-3 pb-3 pt-1">
    <View className="h-px flex-1 bg-accent/40" />
    <Text variant="label" tone="accent">
      New messages
    </Text>
    <View className="h-px flex-1 bg-accent/40" />
  </View>
)

function NoMessages({ status, onRetry }: { status: Thread['status']; onRetry(): unknown }) {
  const online = useOnline()
  if (status === 'ready')
    return (
      <EmptyState
        icon="messageCircle"
        title="No messages yet"
        message="They have not written yet. You can go first."
      />
    )
  if (!online)
    return (
      <EmptyState
        icon="wifiOff"
        tone="caution"
        title="Not saved on this device yet"
        message="You can still write. It is sent once you have a connection."
      />
    )
  if (status !== 'loading')
    return (
      <EmptyState
        icon="triangleAlert"
        tone="bad"
        title="Messages didn't load"
        action={{ label: 'Try again', kind: 'outline', onPress: onRetry }}
      />
    )
  return (
    <View className="flex-1 justify-end p-4">
      <Loading>
        <Skeleton className="h-11 w-3/5 rounded-[20px]" />
        <Skeleton className="h-16 w-4/6 self-end rounded-[20px]" />
        <Skeleton className="h-11 w-2/5 rounded-[20px]" />
      </Loading>
    </View>
  )
}

export const MessageList = memo(function MessageList({
  conversationId: id,
  Attachment,
}: {
  conversationId: string
  Attachment: AttachmentView
}) {
  const chat = useChat()
  const messages = useChatState((state) => chat.timeline(state, id))
  const thread = useChatState((state) => threadOf(state, id))
  const reader = useMemo(() => createReader(chat, id), [chat, id])
  const { newAfterSeq, unseen } = useStore(reader.store)
  const rows = useMemo(() => rowsOf(messages, newAfterSeq), [messages, newAfterSeq])
  const { listProps, listKey, atEnd, endInSight, jumpToEnd } = useChatScroll(
    rows,
    thread.status === 'loading',
  )
  const watching = [useIsFocused(), useAppActive(), endInSight].every(Boolean)

  useEffect(() => chat.open(id), [chat, id])
  useEffect(() => reader.follow(watching), [reader, watching])

  const renderRow = useCallback(
    ({ item: row }: { item: ChatRow }) => {
      if (row.type === 'day') return <DayLine at={row.at} />
      if (row.type === 'new') return <NewLine />
      return (
        <Bubble
          chat={chat}
          message={row.message}
          endsGroup={row.endsGroup}
          last={row.last}
          Attachment={Attachment}
        />
      )
    },
    [chat, Attachment],
  )

  if (rows.length === 0)
    return <NoMessages status={thread.status} onRetry={() => chat.refresh(id)} />
  return (
    <View className="flex-1">
      <FlashList
        key={listKey}
        {...listProps}
        testID="messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        contentContainerStyle={PADDING}
        onStartReached={() => void chat.loadOlder(id)}
        onStartReachedThreshold={2}
      />
      {/* Over the list, so that its coming and going moves no message. */}
      {thread.older !== 'idle' && (
        <View className="absolute top-2 self-center">
          <Button
            kind="outline"
            size="small"
            label="Load earlier messages"
            className="bg-card"
            loading={thread.older === 'loading'}
            onPress={() => chat.loadOlder(id)}
          />
        </View>
      )}
      {!atEnd && (
        <View className="absolute bottom-3 right-4 items-center gap-1">
          <Badge count={unseen} label="new" />
          <IconButton
            label="Jump to latest"
            icon="arrowDown"
            kind="outline"
            className="bg-card"
            onPress={jumpToEnd}
          />
        </View>
      )}
    </View>
  )
})
