import type { ChatRow } from '@offmarket/shared/chat/presentation/rows'
import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { useHeldRow } from './useHeldRow'

const AT_END_WITHIN = 120

const HOLD_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
}

// On the web, every scroll would count as a drag and take the focus from the composer.
const DISMISS_KEYBOARD = process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'

/** Opens at the first unread message, follows the end while there, and returns to it on sending. */
export function useChatScroll(rows: ChatRow[], loading: boolean) {
  const ref = useRef<FlashListRef<ChatRow>>(null)
  const heldRow = useHeldRow(ref, rows)
  const [atEnd, setAtEnd] = useState(true)
  const [laidOut, setLaidOut] = useState(false)
  const [listKey, setListKey] = useState('opened')
  const scrolled = useRef(false)
  const rowsWhileLoading = useRef<number>(undefined)
  const jumpToEnd = useCallback(() => ref.current?.scrollToEnd({ animated: false }), [])

  const last = rows.at(-1)
  const sending = last?.type === 'message' && last.message.state === 'sending' && last.key
  const [queuedAtOpening] = useState(sending)
  const justSent = sending !== queuedAtOpening && sending
  useEffect(() => {
    if (justSent) jumpToEnd()
  }, [justSent, jumpToEnd])

  const newLine = rows.findIndex((row) => row.type === 'new')

  /** Until it scrolls, which a short thread never does, the list is where it opened. */
  function judgeFromLayout() {
    const list = ref.current
    if (loading) rowsWhileLoading.current = rows.length
    if (loading || !list) return
    const { height } = list.getChildContainerDimensions()
    const opensAt = list.getLayout(newLine)?.y ?? height
    const opensAtEnd = height - list.getWindowSize().height - opensAt < AT_END_WITHIN
    const outgrown = !laidOut && (rowsWhileLoading.current ?? rows.length) !== rows.length
    // It opened on saved rows, and would follow the end past the unread ones that have loaded since.
    if (outgrown && atEnd && !opensAtEnd) {
      scrolled.current = false
      setListKey('reopened')
    }
    if (!scrolled.current) setAtEnd(opensAtEnd)
    setLaidOut(true)
  }

  // `jumpToEnd` waits for a timer, behind the server's answer and all that it redraws.
  const followed = useRef(justSent)
  function onCommitLayoutEffect() {
    heldRow?.restore()
    judgeFromLayout()
    if (justSent && justSent !== followed.current)
      ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
    followed.current = justSent
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    // A browser's scroll is reported again 100 ms later, even by a list that has been replaced.
    if (layoutMeasurement.height === 0) return
    setAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < AT_END_WITHIN)
    scrolled.current = true
    heldRow?.remember()
  }

  const behaviour: Partial<FlashListProps<ChatRow>> = {
    initialScrollIndex: newLine < 0 ? undefined : newLine,
    onScroll,
    onCommitLayoutEffect,
    maintainVisibleContentPosition: HOLD_POSITION,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: DISMISS_KEYBOARD,
  }
  return {
    listProps: { ...behaviour, ref },
    listKey,
    atEnd,
    endInSight: laidOut && atEnd,
    jumpToEnd,
  }
}
