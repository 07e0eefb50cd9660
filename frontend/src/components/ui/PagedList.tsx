import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useCallback, useState, type ReactElement, type ReactNode } from 'react'
import { RefreshControl, View } from 'react-native'
import { useColors } from '@/theme'
import { Button, Spinner } from './Button'
import { Divider } from './Card'
import { KEYBOARD_SCROLLS } from './scrolling'
import { Pending, type Read } from './states'

interface PagedRead<Item> extends Read<unknown> {
  items: readonly Item[]
  hasNextPage?: boolean
  isFetching?: boolean
  isFetchingNextPage?: boolean
  isFetchNextPageError?: boolean
  fetchNextPage?(): unknown
}

type PagedListProps<Row> = Pick<FlashListProps<Row>, 'getItemType' | 'extraData' | 'testID'> & {
  renderItem: (row: Row, index: number) => ReactElement | null
  keyOf: (row: Row) => string
  empty: ReactNode
  header?: ReactNode
  footer?: ReactNode
  skeleton?: ReactNode
  /** Between rows: 12 px for cards, a hairline, or nothing. */
  separator?: 'gap' | 'line' | 'none'
} & (
    | { query: PagedRead<Row>; items?: undefined }
    /** `items` replaces the query's own, such as with local drafts or group headings among them. */
    | { query: PagedRead<unknown>; items: readonly Row[] }
  )

const Gap = () => <View className="h-3" />
const Line = () => <Divider />
const SEPARATORS = { gap: Gap, line: Line, none: undefined }
const PADDING = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 }
// New rows arrive at the top of these lists, and holding the position would hide them.
const NO_HOLD = { disabled: true }

/** Fills a Screen that does not scroll, with every state, paging and pull to refresh. */
export function PagedList<Row>(props: PagedListProps<Row>) {
  const {
    query,
    items,
    renderItem,
    keyOf,
    empty,
    header,
    footer,
    skeleton,
    separator = 'gap',
    ...list
  } = props
  const [refreshing, setRefreshing] = useState(false)
  const colors = useColors()
  const renderRow = useCallback(
    ({ item, index }: { item: Row; index: number }) => renderItem(item, index),
    [renderItem],
  )

  async function refresh() {
    setRefreshing(true)
    await query.refetch()
    setRefreshing(false)
  }

  const loadMore = () => query.fetchNextPage?.()
  const mayLoadMore = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError

  return (
    <FlashList
      {...list}
      {...KEYBOARD_SCROLLS}
      data={items ?? (query.items as readonly Row[])}
      renderItem={renderRow}
      keyExtractor={keyOf}
      ItemSeparatorComponent={SEPARATORS[separator]}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={NO_HOLD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      onEndReachedThreshold={1}
      onEndReached={() => mayLoadMore && loadMore()}
      refreshControl={
        <RefreshControl
          refreshing={refreshing && !query.isPaused}
          onRefresh={() => void refresh()}
          tintColor={colors.muted}
        />
      }
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={
        <View>
          {query.data === undefined ? <Pending query={query} skeleton={skeleton} /> : empty}
        </View>
      }
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {query.isFetchingNextPage && <Spinner />}
          {query.hasNextPage && !query.isFetchingNextPage && (
            <Button kind="ghost" size="small" label="Show more" onPress={loadMore} />
          )}
          {footer}
        </View>
      }
    />
  )
}
