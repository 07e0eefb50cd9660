import { router } from 'expo-router'
import { View } from 'react-native'
import * as z from 'zod'
import { Button, FormField, useZodForm } from '@/components/ui'

const LINK_PATH = /\/sign-in-link(\?for=\w+)?#token=[\w-]+/

/** Some mail apps wrap a link, escaped, in an address of their own. */
const pathIn = (text: string) =>
  LINK_PATH.exec(text.replace(/%(2F|3F|3D|23)/gi, decodeURIComponent))?.[0] ?? ''

const pastedLink = z.object({
  link: z
    .string()
    .transform(pathIn)
    .refine(Boolean, 'That is not a sign-in link. Copy the whole link from the e-mail.'),
})

/** For phones that open a mailed link in the browser: Expo Go, and builds without app links. */
export function PasteLinkForm() {
  const form = useZodForm(pastedLink, { link: '' })
  const open = form.handleSubmit(({ link }) => router.push(link))
  return (
    <View className="gap-2">
      <FormField
        control={form.control}
        name="link"
        label="Link from the e-mail"
        hint="If the link opens your browser, copy it and paste it here instead."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => open()}
      />
      <Button kind="outline" label="Use this link" onPress={open} />
    </View>
  )
}
