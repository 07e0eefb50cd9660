import type { ChatRow } from '@offmarket/shared/chat/presentation/rows'
import type { FlashListRef } from '@shopify/flash-list'
import { useRef, type RefObject } from 'react'

/**
 * Keeps the oldest row in place when a page lands above it in a browser. FlashList holds the first
 * row that touches the top edge: there, that becomes a new row whose height is still a guess, and
 * everything below moves once it is measured.
 */
export function useHeldRow(list: RefObject<FlashListRef<ChatRow> | null>, rows: ChatRow[]) {
  const held = useRef<{ key: string; y: number; scrolledPast: number }>(null)
  const scroller = (): HTMLElement | undefined => list.current?.getScrollableNode()

  /** Call after each scroll. Further down, the rows at the top edge are measured already. */
  function remember() {
    const scrolledPast = scroller()?.scrollTop ?? Infinity
    const height = list.current?.getLayout(0)?.height ?? 0
    const [oldest] = rows
    held.current = oldest && scrolledPast < height ? { key: oldest.key, y: 0, scrolledPast } : null
  }

  /** Call after each layout. */
  function restore() {
    const row = held.current
    const node = scroller()
    if (!row || !node) return
    const index = rows.findIndex(({ key }) => key === row.key)
    const y = index < 0 ? row.y : (list.current?.getLayout(index)?.y ?? row.y)
    if (y === row.y) return
    held.current = { ...row, y }
    node.scrollTop = y + row.scrolledPast
  }

  return process.env.EXPO_OS === 'web' ? { remember, restore } : undefined
}
