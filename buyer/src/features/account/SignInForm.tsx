import { MAIL_LINK_MINUTES, requestInvestorLink } from '@offmarket/shared/api/accounts'
import { MailCheck } from 'lucide-react'
import { useState } from 'react'
import { Button, Card, EmptyState, Field, Notice } from '@/components'
import { api } from '@/services/api'
import { useSchemaForm } from '@/services/forms'
import { rememberReturnPath, useReturnPath } from './returnPath'

/** Mails a link that leads back to the open page, or else to `destination`. */
export function SignInForm({ destination }: { destination?: string }) {
  const returnTo = useReturnPath() ?? destination
  const [sentTo, setSentTo] = useState<string>()
  const { field, onSubmit, isSubmitting, error } = useSchemaForm(
    requestInvestorLink.body,
    { displayName: '', email: '' },
    async (values) => {
      await api.call(requestInvestorLink, { body: { ...values, returnTo } })
      rememberReturnPath(returnTo)
      setSentTo(values.email)
    },
  )

  if (sentTo) {
    return (
      <Card>
        <EmptyState
          icon={MailCheck}
          title="Check your e-mail"
          action={
            <Button kind="ghost" small onClick={() => setSentTo(undefined)}>
              Send it again, or to another address
            </Button>
          }
        >
          We sent a sign-in link to <strong className="font-semibold text-heading">{sentTo}</strong>
          . It works for {MAIL_LINK_MINUTES} minutes.
        </EmptyState>
      </Card>
    )
  }
  return (
    <Card>
      <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
        <Field
          label="Your name"
          hint="Sellers see this name."
          autoComplete="name"
          {...field('displayName')}
        />
        <Field
          label="E-mail"
          hint="Sellers are never shown it."
          type="email"
          autoComplete="email"
          {...field('email')}
        />
        <Notice tone="bad">{error}</Notice>
        <Button type="submit" busy={isSubmitting}>
          E-mail me a sign-in link
        </Button>
        <p className="text-center text-caption text-muted">
          No password needed. New here? The link creates your account. You then ask to be verified,
          once for all sellers.
        </p>
      </form>
    </Card>
  )
}
