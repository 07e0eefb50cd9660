import { getMe } from '@offmarket/shared/api/accounts'
import type { Seller } from '@offmarket/shared/api/people'
import { profileInput, updateMe } from '@offmarket/shared/api/profile'
import { SELLER_TYPE_LABELS } from '@offmarket/shared/vocabulary'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import * as z from 'zod'
import {
  Button,
  FormChoice,
  FormField,
  optionsOf,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  useDiscardGuard,
  useZodForm,
} from '@/components/ui'
import { setEndpointData, useEndpointMutation } from '@/services/api'
import { goBack } from '@/services/navigation'
import { toast } from '@/services/toast'

// A market may hold a comma ("Tulsa, OK"), so lines separate them.
const formSchema = profileInput.extend({
  markets: z.string().transform((typed, check) => {
    const markets = profileInput.shape.markets.safeParse(
      typed.split('\n').filter((line) => line.trim()),
    )
    for (const { message } of markets.error?.issues ?? []) check.addIssue(message)
    return markets.data ?? z.NEVER
  }),
})

const SWITCHES = [
  { name: 'showMarkets', title: 'Show my markets' },
  { name: 'showFollowerCount', title: 'Show my follower count' },
] as const

export function ProfileForm({ seller, photoField }: { seller: Seller; photoField: ReactNode }) {
  const form = useZodForm(formSchema, {
    displayName: seller.displayName,
    sellerType: seller.sellerType,
    bio: seller.bio ?? '',
    markets: seller.markets.join('\n'),
    showMarkets: seller.showMarkets,
    showFollowerCount: seller.showFollowerCount,
  })
  const { control } = form
  const release = useDiscardGuard(form.formState.isDirty)
  const save = useEndpointMutation(updateMe, {
    form,
    onSuccess(saved) {
      setEndpointData(getMe, {}, saved)
      toast.success('Profile saved')
      release()
      goBack('/profile')
    },
  })
  const submit = form.handleSubmit((body) => save.mutate({ body }))

  return (
    <Screen
      title="Edit profile"
      backTo="/profile"
      footer={<Button label="Save" loading={save.isPending} onPress={submit} />}
    >
      {photoField}
      <FormField control={control} name="displayName" label="Name" autoComplete="name" />
      <FormChoice
        control={control}
        name="sellerType"
        label="Seller type"
        options={optionsOf(SELLER_TYPE_LABELS)}
      />
      <FormField
        control={control}
        name="bio"
        label="Bio"
        hint="What you sell and how you work."
        multiline
      />
      <FormField
        control={control}
        name="markets"
        label="Markets"
        hint="One city or area per line."
        multiline
      />
      <Section
        title="What investors see"
        description="Reviews always show. Your e-mail address never does."
      >
        <RowGroup>
          {SWITCHES.map(({ name, title }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <SwitchRow title={title} value={field.value} onChange={field.onChange} />
              )}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  )
}
