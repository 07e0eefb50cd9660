import { useState, type ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { cn } from '@/theme'

const SHARE_OF_SCREEN = 0.35

/** Above the composer. It scrolls rather than push the field under the keyboard or the messages away. */
export function ComposerNotices({ children }: { children: ReactNode }) {
  const room = useWindowDimensions().height - useKeyboardState((keyboard) => keyboard.height)
  const [empty, setEmpty] = useState(true)
  return (
    // The negative margin takes back the footer's gap, which would show when there is no notice.
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_, height) => setEmpty(height === 0)}
      className={cn('grow-0', empty && '-mt-2')}
      style={{ maxHeight: room * SHARE_OF_SCREEN }}
    >
      <View className="gap-2">{children}</View>
    </ScrollView>
  )
}
