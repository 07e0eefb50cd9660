import type { Href } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { goBack } from '@/services/navigation'
import { cn } from '@/theme'
import { IconButton } from './Button'
import { OfflineBanner } from './OfflineBanner'
import { KEYBOARD_SCROLLS } from './scrolling'
import { Text } from './Text'

interface HeaderProps {
  /** Without a title or `titleContent` there is no header. */
  title?: string
  subtitle?: string
  /** Takes the place of the title, such as a pressable name and listing. */
  titleContent?: ReactNode
  /** One of the four tabs: a large title and no way back. */
  tab?: boolean
  /** Where Back goes when the screen was opened by a link. */
  backTo?: Href
  onBack?: () => void
  actions?: ReactNode
}

function Header({ title, subtitle, titleContent, tab, backTo, onBack, actions }: HeaderProps) {
  if (title === undefined && !titleContent) return null
  return (
    <View
      className={cn(
        'min-h-14 flex-row items-center gap-1',
        tab ? 'flex-wrap px-4 pb-1 pt-3' : 'py-1 pl-1 pr-2',
      )}
    >
      {!tab && (
        <IconButton label="Back" icon="arrowLeft" onPress={onBack ?? (() => goBack(backTo))} />
      )}
      <View className={tab ? 'grow' : 'flex-1'}>
        {titleContent ??
          (title ? (
            <Text
              variant={tab ? 'display' : 'section'}
              heading={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
          ) : null)}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  )
}

interface ScreenProps extends HeaderProps {
  /** False for a screen that holds its own list: it then gets no padding either. */
  scroll?: boolean
  /** Stays under the header, such as a search field and filters. */
  toolbar?: ReactNode
  /** Stays at the bottom and above the keyboard, such as the main button or a composer. */
  footer?: ReactNode
  offlineMessage?: string
  className?: string
  children?: ReactNode
}

const CARET_CLEARANCE = 48

export function Screen({
  scroll = true,
  toolbar,
  footer,
  offlineMessage,
  className,
  children,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const bottom = header.tab ? 0 : insets.bottom

  const bar = footer ? (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      className="gap-2 border-t border-divider bg-screen px-4 py-3"
    >
      {footer}
    </View>
  ) : null

  return (
    <View
      className="flex-1 bg-screen"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!scroll}
        keyboardVerticalOffset={-bottom}
        style={styles.fill}
      >
        <View className="w-full max-w-column flex-1 self-center" style={{ paddingBottom: bottom }}>
          <Header {...header} />
          <OfflineBanner message={offlineMessage} />
          {toolbar ? <View className="gap-1 px-4 pt-2">{toolbar}</View> : null}
          {scroll ? (
            <>
              <KeyboardAwareScrollView
                {...KEYBOARD_SCROLLS}
                bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                style={styles.fill}
                contentContainerStyle={styles.grow}
              >
                <View className={cn('grow gap-4 px-4 pb-8 pt-2', className)}>{children}</View>
              </KeyboardAwareScrollView>
              <KeyboardStickyView offset={{ opened: bottom }}>{bar}</KeyboardStickyView>
            </>
          ) : (
            <>
              <View className={cn('flex-1', className)}>{children}</View>
              {bar}
            </>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } })
