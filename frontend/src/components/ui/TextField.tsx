import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { cn, useColors } from '@/theme'
import { IconButton } from './Button'
import { Field, FIELD_BOX, type FieldProps } from './Field'
import { Icon } from './Icon'
import { Text } from './Text'

interface InputProps extends TextInputProps {
  label: string
  ref?: Ref<TextInput>
  invalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  /** For money and other figures. */
  mono?: boolean
  inputClassName?: string
}

/** The box alone, for a composer or a search, where the label is spoken and not shown. */
export function Input(props: InputProps) {
  const { label, invalid, leading, trailing, mono, className, inputClassName, ...input } = props
  const [focused, setFocused] = useState(false)
  const colors = useColors()
  const ring = invalid ? colors.bad : colors.accent
  return (
    <View
      className={cn(FIELD_BOX, focused && 'border-accent', invalid && 'border-bad', className)}
      style={focused && { boxShadow: `0 0 0 1px ${ring}` }}
    >
      {leading && <View className="pl-3">{leading}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        onFocus={(event) => {
          setFocused(true)
          input.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          input.onBlur?.(event)
        }}
        className={cn(
          'min-w-0 flex-1 self-stretch px-3 py-3 text-[16px] text-heading web:outline-none',
          // The web build turns Tailwind's grey for placeholders into one for the whole empty input.
          'web:placeholder-shown:text-muted',
          mono ? 'font-mono' : 'font-body',
          leading && 'pl-2',
          inputClassName,
        )}
      />
      {trailing}
    </View>
  )
}

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'invalid' | 'leading'> {
  /** A unit before the text, such as "$". */
  prefix?: string
  /** Hides what is typed, with a button to show it. */
  password?: boolean
}

export function TextField({ hint, error, className, prefix, password, ...input }: TextFieldProps) {
  const [revealed, setRevealed] = useState(false)
  const secret = password && {
    secureTextEntry: !revealed,
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    trailing: (
      <IconButton
        label={revealed ? 'Hide what I type' : 'Show what I type'}
        icon={revealed ? 'eyeOff' : 'eye'}
        tone="muted"
        onPress={() => setRevealed(!revealed)}
      />
    ),
  }
  return (
    <Field label={input.label} hint={hint} error={error} className={className}>
      <Input
        invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        leading={
          prefix ? (
            <Text variant="mono" tone="muted">
              {prefix}
            </Text>
          ) : undefined
        }
        inputClassName={cn(input.multiline && 'min-h-28')}
        {...secret}
        {...input}
      />
    </Field>
  )
}

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
  placeholder?: string
  className?: string
}

export function SearchField({ label, placeholder = label, ...input }: SearchFieldProps) {
  const clear = (
    <IconButton label="Clear" icon="x" tone="muted" onPress={() => input.onChangeText('')} />
  )
  return (
    <Input
      label={label}
      placeholder={placeholder}
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      leading={<Icon name="search" size={18} />}
      trailing={input.value ? clear : undefined}
      {...input}
    />
  )
}

/** The keyboard and autofill of an e-mail address. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const
