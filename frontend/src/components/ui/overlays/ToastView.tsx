import { useEffect, useRef } from 'react'
import { AccessibilityInfo, Platform, View } from 'react-native'
import FlashMessage from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { toast, useCurrentToast, type Toast } from '@/services/toast'
import { cn, useColors } from '@/theme'
import { Button, IconButton } from '../Button'
import { Icon } from '../Icon'
import { Text } from '../Text'

const ICONS = { good: 'circleCheck', accent: 'info', bad: 'circleAlert' } as const
const HEADER_HEIGHT = 60

const shownForMs = ({ action, tone }: Toast) => (action ? 10_000 : tone === 'bad' ? 7000 : 3000)

/** Sits below the header, and lets touches through unless it has a button. */
function ToastCard() {
  const current = useCurrentToast()
  const { top } = useSafeAreaInsets()
  const { scrim } = useColors()
  if (!current) return null
  const { tone, message, action } = current
  return (
    <View
      pointerEvents="box-none"
      className="items-center px-4"
      style={{ paddingTop: top + HEADER_HEIGHT }}
    >
      <View
        role="alert"
        pointerEvents={action ? 'auto' : 'none'}
        className={cn(
          'min-h-12 max-w-md flex-row items-center rounded-card border border-muted bg-raised pl-3.5',
          action ? 'w-full' : 'pr-4',
        )}
        style={{ boxShadow: `0 6px 24px ${scrim}55` }}
      >
        <Icon name={ICONS[tone]} tone={tone} />
        <Text variant="small" tone="heading" strong className="shrink grow py-2.5 pl-2.5">
          {message}
        </Text>
        {action && (
          <>
            <Button
              kind="ghost"
              size="small"
              label={action.label}
              className="px-2"
              onPress={() => {
                toast.dismiss()
                action.onPress()
              }}
            />
            <IconButton label="Dismiss" icon="x" tone="muted" onPress={toast.dismiss} />
          </>
        )}
      </View>
    </View>
  )
}

export function ToastView() {
  const current = useCurrentToast()
  const flash = useRef<FlashMessage>(null)

  useEffect(() => {
    if (!current) return
    flash.current?.showMessage({ message: current.message })
    AccessibilityInfo.announceForAccessibility(current.message)
    const timer = setTimeout(toast.dismiss, shownForMs(current))
    return () => clearTimeout(timer)
  }, [current])

  return (
    <FlashMessage
      ref={flash}
      position="top"
      // Its animation asks for a native driver, which a browser lacks.
      animated={Platform.OS !== 'web'}
      autoHide={false}
      canRegisterAsDefault={false}
      MessageComponent={ToastCard}
    />
  )
}
