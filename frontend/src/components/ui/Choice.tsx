import { useEffect, useRef, useState } from 'react'
import { Pressable, ScrollView, View, type LayoutChangeEvent } from 'react-native'
import { cn } from '@/theme'
import { Field, type FieldProps } from './Field'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export interface Option<Value> {
  value: Value
  label: string
  /** Shown on radio cards. */
  description?: string
  icon?: IconName
  /** Shown on pills. */
  count?: number
}

/** Options from a record of labels, in the record's order. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }))

interface OptionProps {
  option: Option<unknown>
  selected: boolean
  onPress: () => void
  onLayout?: (event: LayoutChangeEvent) => void
}

interface GroupProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

const optionBox = (selected: boolean) =>
  selected ? 'border-accent bg-accent/10' : 'border-border bg-card'

function Pill({ option: { label, icon, count }, selected, onPress, onLayout }: OptionProps) {
  const tone = selected ? 'accent' : 'body'
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      onLayout={onLayout}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          optionBox(selected),
        )}
      >
        {icon && <Icon name={icon} tone={tone} size={15} />}
        <Text variant="small" tone={tone} numberOfLines={1} className="shrink font-title">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={selected ? 'accent' : 'muted'} className="font-mono">
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  )
}

function RadioCard({ option: { label, description, icon }, selected, onPress }: OptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-card border p-3.5 active:opacity-70',
        optionBox(selected),
      )}
    >
      {icon && <Icon name={icon} tone={selected ? 'accent' : 'muted'} />}
      <View className="flex-1 gap-0.5">
        <Text variant="subtitle">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View
        className={cn(
          'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
          selected ? 'border-accent' : 'border-muted',
        )}
      >
        {selected && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
      </View>
    </Pressable>
  )
}

function Options<Value>({
  as: Item,
  options,
  value,
  onChange,
}: GroupProps<Value> & { as: typeof Pill }) {
  return options.map((option) => (
    <Item
      key={String(option.value)}
      option={option}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ))
}

export interface ChoiceProps<Value> extends FieldProps, GroupProps<Value> {
  /** Pills for short labels; cards where each option needs a sentence. */
  look?: 'pills' | 'cards'
}

export function Choice<Value>({
  look = 'pills',
  hint,
  error,
  className,
  ...group
}: ChoiceProps<Value>) {
  return (
    <Field label={group.label} hint={hint} error={error} className={className}>
      <View
        role="radiogroup"
        aria-label={group.label}
        className={look === 'pills' ? 'flex-row flex-wrap gap-x-2' : 'gap-2'}
      >
        <Options as={look === 'pills' ? Pill : RadioCard} {...group} />
      </View>
    </Field>
  )
}

/** One row that scrolls sideways to the screen's edges, from inside its 16 px padding. */
export function FilterPills<Value>({ label, options, value, onChange }: GroupProps<Value>) {
  const row = useRef<ScrollView>(null)
  const [width, setWidth] = useState(0)
  const [middles, setMiddles] = useState(new Map<unknown, number>())
  const middle = middles.get(value)
  // A screen may choose a pill that lies beyond the edge.
  useEffect(() => {
    if (middle && width) row.current?.scrollTo({ x: Math.max(0, middle - width / 2) })
  }, [middle, width])
  return (
    <ScrollView
      ref={row}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            option={option}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => new Map(known).set(option.value, layout.x + layout.width / 2))
            }
          />
        ))}
      </View>
    </ScrollView>
  )
}
