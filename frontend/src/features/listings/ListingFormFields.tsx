import type { FieldErrors } from '@offmarket/shared/api/errors'
import { LISTING_FIELD_LABELS, type ListingField } from '@offmarket/shared/listings/fields'
import { figuresOf } from '@offmarket/shared/listings/figures'
import { tidyText, type ParsedForm } from '@offmarket/shared/listings/form'
import { namesStreet } from '@offmarket/shared/listings/street'
import { PROPERTY_TYPE_LABELS, VISIBILITIES, VISIBILITY_WORDS } from '@offmarket/shared/vocabulary'
import { memo, type ComponentProps, type ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { Platform, View } from 'react-native'
import {
  FormChoice,
  FormField,
  Notice,
  optionsOf,
  Section,
  Text,
  type TextField,
} from '@/components/ui'
import type { ListingForm } from './useListingForm'

const TYPE_OPTIONS = optionsOf(PROPERTY_TYPE_LABELS)
const VISIBILITY_OPTIONS = VISIBILITIES.map((value) => ({
  value,
  label: VISIBILITY_WORDS[value].label,
  description: VISIBILITY_WORDS[value].meaning,
}))

// "250k" needs letters, which no number pad has.
const PRICE = {
  prefix: '$',
  mono: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
} as const
const PLACE = { autoCapitalize: 'words', autoCorrect: false } as const
const HALF = 'min-w-32 flex-1'
const MONEY = 'min-w-40 flex-1'
const THIRD = 'min-w-24 flex-1'

type EntryProps = { form: ListingForm; name: ListingField } & Partial<
  ComponentProps<typeof TextField>
>

/** Leaving a field checks it, and shows how it was read: "250k" becomes "250,000". */
const Entry = memo(function Entry({ form, name, ...input }: EntryProps) {
  const settle = () =>
    form.setValue(name, tidyText(name, form.getValues(name)), { shouldValidate: true })
  return (
    <FormField
      control={form.control}
      name={name}
      label={LISTING_FIELD_LABELS[name]}
      onBlur={settle}
      {...input}
    />
  )
})

const Row = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-3">{children}</View>
)

function Spread({ fields }: { fields: ParsedForm }) {
  const spread = figuresOf(fields).at(-1)
  if (!spread?.tone) return null
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-2 rounded-field bg-card px-3 py-2.5"
    >
      <View>
        <Text variant="label">{spread.label}</Text>
        <Text variant="caption">{spread.caption}</Text>
      </View>
      <Text variant="figure" tone={spread.tone}>
        {spread.value}
      </Text>
    </View>
  )
}

interface ListingFormFieldsProps {
  form: ListingForm
  /** The form's present values, read. */
  fields: ParsedForm
  /** What a refused Publish or Save still lacks. The form itself allows empty fields. */
  needs: FieldErrors
  addressWithheld: boolean
  renderPin(pin: { value: string; onChange(value: string): void }): React.ReactElement
}

export function ListingFormFields({
  form,
  fields,
  needs,
  addressWithheld,
  renderPin,
}: ListingFormFieldsProps) {
  const streetWarning = (name: 'title' | 'description') =>
    addressWithheld &&
    namesStreet(fields[name], fields.addressLine) && (
      <Notice
        tone="caution"
        message={`The ${name} gives the street away, although the address is only for investors you approve.`}
      />
    )

  return (
    <>
      <Entry
        form={form}
        name="title"
        error={needs.title}
        placeholder="Brick ranch with a new roof"
      />
      {streetWarning('title')}
      <FormChoice
        control={form.control}
        name="propertyType"
        label={LISTING_FIELD_LABELS.propertyType}
        options={TYPE_OPTIONS}
      />

      <Section title="Where it is" className="gap-3.5 pt-4">
        <Entry form={form} name="addressLine" error={needs.addressLine} {...PLACE} />
        <Entry form={form} name="city" error={needs.city} {...PLACE} />
        <Row>
          <Entry form={form} name="region" {...PLACE} className={HALF} />
          <Entry
            form={form}
            name="postalCode"
            error={needs.postalCode}
            autoCapitalize="characters"
            autoCorrect={false}
            className={HALF}
          />
        </Row>
        <Controller
          control={form.control}
          name="pin"
          render={({ field: { value, onChange } }) => renderPin({ value, onChange })}
        />
      </Section>

      <Section title="The numbers" className="gap-3.5 pt-4">
        <Entry
          form={form}
          name="askingPrice"
          error={needs.askingPrice}
          {...PRICE}
          hint="Type it your way: 250000, 250,000 or 250k."
        />
        <Row>
          <Entry
            form={form}
            name="repairEstimate"
            {...PRICE}
            hint="Optional. What the work would cost."
            className={MONEY}
          />
          <Entry
            form={form}
            name="arv"
            {...PRICE}
            hint="Optional. Its price once fixed up."
            className={MONEY}
          />
        </Row>
        <Spread fields={fields} />
      </Section>

      <Section title="The property" className="gap-3.5 pt-4">
        <Row>
          <Entry form={form} name="beds" mono inputMode="numeric" className={THIRD} />
          <Entry form={form} name="baths" mono inputMode="decimal" className={THIRD} />
          <Entry form={form} name="sqft" mono inputMode="numeric" className={THIRD} />
        </Row>
        <Entry
          form={form}
          name="description"
          multiline
          placeholder="Condition, occupancy, access, and how soon you can close"
        />
        {streetWarning('description')}
      </Section>

      <FormChoice
        control={form.control}
        name="visibility"
        label={LISTING_FIELD_LABELS.visibility}
        look="cards"
        options={VISIBILITY_OPTIONS}
        className="pt-4"
      />
    </>
  )
}
