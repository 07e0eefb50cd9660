import { fieldsOf, withChoices, type Edit, type Side } from '@offmarket/shared/listings/edits'
import { LISTING_FIELD_LABELS } from '@offmarket/shared/listings/fields'
import {
  isPriceField,
  readableFields,
  tidyText,
  type FormField,
  type FormValues,
} from '@offmarket/shared/listings/form'
import { PROPERTY_TYPE_LABELS, VISIBILITY_WORDS } from '@offmarket/shared/vocabulary'
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { Button, Field, Icon, Sheet, Text } from '@/components/ui'
import { cn } from '@/theme'
import { updateEdit } from './store'
import { syncSoon } from './sync'

const LABELS: Record<FormField, string> = { ...LISTING_FIELD_LABELS, pin: 'Pin' }
const SIDE_LABELS: Record<Side, string> = { mine: 'This device', theirs: 'Other device' }

function inWords(field: FormField, text = '') {
  const { propertyType, visibility } = readableFields({ [field]: text })
  if (propertyType) return PROPERTY_TYPE_LABELS[propertyType]
  if (visibility) return VISIBILITY_WORDS[visibility].label
  const tidy = tidyText(field, text)
  return tidy && isPriceField(field) ? `$${tidy}` : tidy || 'Empty'
}

interface VersionProps {
  side: Side
  words: string
  chosen: boolean
  onChoose(): void
}

function Version({ side, words, chosen, onChoose }: VersionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={`${SIDE_LABELS[side]}: ${words}`}
      onPress={onChoose}
      className={cn(
        'flex-1 gap-1.5 rounded-card border p-3 active:opacity-70',
        chosen ? 'border-accent bg-accent/10' : 'border-border bg-raised',
      )}
    >
      <View className="min-h-4 flex-row items-center justify-between">
        <Text variant="label" tone={chosen ? 'accent' : 'muted'} className="shrink">
          {SIDE_LABELS[side]}
        </Text>
        {chosen && <Icon name="circleCheck" tone="accent" size={16} />}
      </View>
      <Text variant="small" tone="heading">
        {words}
      </Text>
    </Pressable>
  )
}

interface ConflictSheetProps {
  edit: Edit
  theirs: Partial<FormValues>
  onClose(): void
}

export function ConflictSheet({ edit, theirs, onClose }: ConflictSheetProps) {
  const [choices, setChoices] = useState<Partial<Record<FormField, Side>>>({})
  const fields = fieldsOf(theirs)
  const versions = { mine: edit.typed, theirs }

  function keepChoices() {
    updateEdit(edit.id, (current) => withChoices(current, choices))
    syncSoon(edit.id)
    onClose()
  }

  return (
    <Sheet
      title="Choose what to keep"
      description="Tap the version that you want. Every other change from both devices is kept."
      onClose={onClose}
      footer={
        <Button
          label="Keep these"
          disabled={fields.some((field) => !choices[field])}
          onPress={keepChoices}
        />
      }
    >
      {fields.map((field) => (
        <Field key={field} label={LABELS[field]}>
          <View role="radiogroup" aria-label={LABELS[field]} className="flex-row gap-2">
            {(['mine', 'theirs'] as const).map((side) => (
              <Version
                key={side}
                side={side}
                words={inWords(field, versions[side][field])}
                chosen={choices[field] === side}
                onChoose={() => setChoices({ ...choices, [field]: side })}
              />
            ))}
          </View>
        </Field>
      ))}
    </Sheet>
  )
}
