import type { ReactNode } from 'react'
import { Pressable, Switch, View } from 'react-native'
import { cn, useColors } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const ROW = 'min-h-14 flex-row items-center gap-3 py-3'

interface RowContent {
  title: string
  subtitle?: string
  icon?: IconName
  /** In place of an icon, such as an Avatar. */
  leading?: ReactNode
  /** Right after the title, such as a VerifiedBadge. */
  badge?: ReactNode
  danger?: boolean
}

/** `children` sit at the right, and drop under the words where they would squeeze them. */
function Content(props: RowContent & { children?: ReactNode }) {
  const { title, subtitle, icon, leading, badge, danger, children } = props
  return (
    <>
      {leading ?? (icon && <Icon name={icon} tone={danger ? 'bad' : 'accent'} />)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[55%] gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Text variant="subtitle" tone={danger ? 'bad' : 'heading'} className="shrink">
              {title}
            </Text>
            {badge}
          </View>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {children}
      </View>
    </>
  )
}

interface ListRowProps extends RowContent {
  onPress?: () => void
  /** What a screen reader says, when the title is not enough. */
  label?: string
  /** Grey text at the right. */
  value?: string
  /** A Chip or Badge at the right, inside the pressable area. */
  trailing?: ReactNode
  /** A button of its own at the right, outside the pressable area. */
  action?: ReactNode
  chevron?: boolean
  disabled?: boolean
  className?: string
}

export function ListRow(props: ListRowProps) {
  const { onPress, label, value, trailing, action, disabled, className, ...content } = props
  const { chevron = Boolean(onPress) && !action && !content.danger } = props
  const body = (
    <>
      <Content {...content}>
        {value ? (
          <Text variant="small" tone="muted" className="shrink">
            {value}
          </Text>
        ) : null}
        {trailing}
      </Content>
      {chevron && <Icon name="chevronRight" size={18} />}
    </>
  )
  return (
    <View className={cn('flex-row items-center gap-2', className)}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label ?? content.title}
          accessibilityHint={[value, content.subtitle].filter(Boolean).join('. ')}
          disabled={disabled}
          onPress={onPress}
          className={cn(ROW, 'flex-1 active:opacity-60', disabled && 'opacity-50')}
        >
          {body}
        </Pressable>
      ) : (
        <View className={cn(ROW, 'flex-1')}>{body}</View>
      )}
      {action}
    </View>
  )
}

interface ToggleRowProps extends RowContent {
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  className?: string
}

export function SwitchRow({ value, onChange, disabled, className, ...content }: ToggleRowProps) {
  const colors = useColors()
  const thumb = colors['on-scrim']
  return (
    <View className={cn('flex-row items-center gap-3', className)}>
      {/* The words widen the switch's target; a screen reader meets the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        className={cn(ROW, 'flex-1 active:opacity-60')}
      >
        <Content {...content} />
      </Pressable>
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.border, true: colors.accent }}
        thumbColor={thumb}
        {...{ activeThumbColor: thumb }}
        className="web:h-6 web:w-11"
      />
    </View>
  )
}

export function CheckRow({ value, onChange, disabled, className, ...content }: ToggleRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn(ROW, 'active:opacity-60', disabled && 'opacity-50', className)}
    >
      <Content {...content} />
      <View
        className={cn(
          'h-6 w-6 items-center justify-center rounded-md border-2',
          value ? 'border-accent bg-accent' : 'border-muted',
        )}
      >
        {value && <Icon name="check" tone="on-accent" size={16} />}
      </View>
    </Pressable>
  )
}
