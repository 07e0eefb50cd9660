import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { IconButton, KEYBOARD_SCROLLS, Text } from '@/components/ui'
import { cn } from '@/theme'

interface PagerProps<Item> {
  items: Item[]
  startAt?: number
  className?: string
  renderItem(item: Item, index: number, isShown: boolean): ReactNode
}

const ARROW = 'absolute top-1/2 -mt-[22px] bg-scrim/50'

/** Swipes through items one at a time. Only the one shown and its neighbours are drawn. */
export function Pager<Item extends { id: string }>(props: PagerProps<Item>) {
  const { items, startAt = 0, className, renderItem } = props
  const scroller = useRef<ScrollView>(null)
  const [size, setSize] = useState({ width: 0, height: 0 })
  const [reached, setReached] = useState(startAt)
  const shown = Math.min(reached, items.length - 1)
  const lastShown = useRef(shown)
  useEffect(() => void (lastShown.current = shown), [shown])

  const scrollTo = (index: number, animated: boolean) =>
    scroller.current?.scrollTo({ x: index * size.width, animated })

  return (
    <View className={className} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && (
        <ScrollView
          {...KEYBOARD_SCROLLS}
          ref={scroller}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onContentSizeChange={() => scrollTo(lastShown.current, false)}
          onScroll={({ nativeEvent }) =>
            setReached(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
          }
          className="absolute inset-0"
        >
          {items.map((item, index) => (
            <View key={item.id} style={{ width: size.width, height: size.height }}>
              {Math.abs(index - shown) <= 1 && renderItem(item, index, index === shown)}
            </View>
          ))}
        </ScrollView>
      )}
      {shown > 0 && (
        <IconButton
          label="Previous"
          icon="chevronLeft"
          tone="on-scrim"
          className={cn(ARROW, 'left-2')}
          onPress={() => scrollTo(shown - 1, true)}
        />
      )}
      {shown < items.length - 1 && (
        <IconButton
          label="Next"
          icon="chevronRight"
          tone="on-scrim"
          className={cn(ARROW, 'right-2')}
          onPress={() => scrollTo(shown + 1, true)}
        />
      )}
      {items.length > 1 && (
        <View className="pointer-events-none absolute left-3 top-3 rounded-full bg-scrim/60 px-2.5 py-0.5">
          <Text variant="mono" tone="on-scrim" className="text-caption">
            {shown + 1}/{items.length}
          </Text>
        </View>
      )}
    </View>
  )
}
