import {
  capField,
  createInvite,
  labelField,
  updateInvite,
  type Invite,
} from '@offmarket/shared/api/invites'
import { email } from '@offmarket/shared/fields'
import { addDays } from 'date-fns/addDays'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import * as z from 'zod'
import {
  Button,
  ButtonRow,
  DateTimeField,
  EMAIL_INPUT,
  FormField,
  Sheet,
  SwitchRow,
  useZodForm,
} from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { countOf } from '@/services/format'
import { newId } from '@/services/ids'

const typed = z.string().trim()

const linkForm = z.object({
  label: labelField,
  email: typed.transform((text) => text || null).pipe(email.nullable()),
  maxJoins: typed
    .transform((text) => (text ? Number(text.replace(/,(?=\d{3}\b)/g, '')) : null))
    .pipe(capField.nullable()),
  expiresAt: z.string().nullable(),
  needsApproval: z.boolean(),
})

const EXTENSIONS = [1, 7, 30]

interface LinkFormSheetProps {
  /** The link to change. Without one a new link is made, to `listingId` or else the profile. */
  invite?: Invite
  listingId?: string
  onSaved: (invite: Invite) => void
  onClose: () => void
}

export function LinkFormSheet({ invite, listingId, onSaved, onClose }: LinkFormSheetProps) {
  const [id] = useState(newId)
  const form = useZodForm(linkForm, {
    label: invite?.label ?? '',
    email: '',
    maxJoins: String(invite?.maxJoins ?? ''),
    expiresAt: invite?.expiresAt ?? null,
    needsApproval: invite?.needsApproval ?? false,
  })
  const { control } = form
  const expiry = useController({ control, name: 'expiresAt' })
  const approval = useController({ control, name: 'needsApproval' }).field
  const create = useEndpointMutation(createInvite, { form, onSuccess: onSaved })
  const update = useEndpointMutation(updateInvite, { form, onSuccess: onSaved })

  const save = form.handleSubmit(({ email, expiresAt, ...options }) => {
    if (!invite)
      return create.mutate({
        body: {
          ...options,
          id,
          email,
          expiresAt,
          listingId,
          target: listingId ? 'listing' : 'profile',
        },
      })
    // An expiry that has passed would be refused, so it is sent only when it was changed.
    update.mutate({
      params: { id: invite.id },
      body: { ...options, ...(expiresAt !== invite.expiresAt && { expiresAt }) },
    })
  })
  const extend = (days: number) =>
    expiry.field.onChange(
      addDays(Math.max(Date.now(), Date.parse(expiry.field.value ?? '') || 0), days).toISOString(),
    )

  return (
    <Sheet
      title={invite ? 'Link options' : 'New link'}
      description={invite ? undefined : 'Everything here is optional.'}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={invite ? 'Save' : 'Create link'}
          loading={create.isPending || update.isPending}
          onPress={save}
        />
      }
    >
      <FormField
        control={control}
        name="label"
        label="Label"
        placeholder="Thursday meetup"
        hint="Only you see it."
      />
      <SwitchRow
        title="I approve each person"
        subtitle="The link opens nothing until you do."
        value={approval.value}
        onChange={approval.onChange}
      />
      <DateTimeField
        label="Expires"
        hint="After this it opens nothing, also for those who joined."
        value={expiry.field.value}
        onChange={expiry.field.onChange}
        error={expiry.fieldState.error?.message}
      />
      <ButtonRow>
        {EXTENSIONS.map((days) => (
          <Button
            key={days}
            kind="outline"
            size="small"
            className="grow px-2"
            label={`Add ${countOf(days, 'day')}`}
            text={`+ ${countOf(days, 'day')}`}
            onPress={() => extend(days)}
          />
        ))}
      </ButtonRow>
      <FormField
        control={control}
        name="maxJoins"
        label="Most people who can join"
        placeholder="No limit"
        inputMode="numeric"
      />
      {!invite && (
        <FormField
          control={control}
          name="email"
          label="Only for this e-mail address"
          {...EMAIL_INPUT}
          autoComplete="off"
          hint="Makes it personal. Anyone else has to ask you."
        />
      )}
    </Sheet>
  )
}
