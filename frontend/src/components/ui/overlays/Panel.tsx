import type { ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/theme'
import { IconButton } from '../Button'
import { KEYBOARD_SCROLLS } from '../scrolling'
import { Text } from '../Text'
import { useFieldInView } from './useFieldInView'

export const Scrim = ({ onPress }: { onPress: () => void }) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    accessible={false}
    onPress={onPress}
    className="absolute inset-0 bg-scrim/70"
  />
)

export interface PanelProps {
  title: string
  description?: string
  onClose: () => void
  footer?: ReactNode
  /** False when the content is a list of its own: the panel then takes the full height. */
  scroll?: boolean
  children?: ReactNode
}

/** What rises from the bottom edge, in a sheet or a menu. */
export function Panel({
  title,
  description,
  onClose,
  footer,
  scroll = true,
  children,
}: PanelProps) {
  const insets = useSafeAreaInsets()
  const { scroller, content } = useFieldInView()
  return (
    <View className="flex-1 justify-end" style={{ paddingTop: insets.top + 24 }}>
      <Scrim onPress={onClose} />
      <View
        className={cn(
          'w-full max-w-column shrink self-center rounded-t-sheet border border-b-0 border-outline bg-card',
          !scroll && 'flex-1',
        )}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-start gap-2 pl-4 pr-2 pt-2">
          <View className="flex-1 gap-1 py-2.5">
            <Text variant="section" heading={2} numberOfLines={3} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {description ? (
              <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5}>
                {description}
              </Text>
            ) : null}
          </View>
          <IconButton label="Close" icon="x" tone="muted" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView
            {...KEYBOARD_SCROLLS}
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
          >
            <View ref={content} collapsable={false} className="gap-4 px-4 pb-4 pt-1">
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-divider px-4 py-3">{footer}</View> : null}
      </View>
    </View>
  )
}
