import { updateInvestorMe, type InvestorAccount } from '@offmarket/shared/api/accounts'
import { BadgeCheck } from 'lucide-react'
import { Avatar, Card, Chip, Notice, Section, Switch } from '@/components'
import { useEndpointMutation } from '@/services/api'
import { formatDate } from '@/services/dates'
import { SignOutButton } from './SignOutButton'

function MailSwitch({
  investor,
  name,
  ...words
}: {
  investor: InvestorAccount
  name: 'mailUnreadMessages' | 'mailNewListings'
  label: string
  hint: string
}) {
  const { mutate, isPending, variables, error } = useEndpointMutation(updateInvestorMe)
  const pending = isPending ? variables.body?.[name] : undefined
  return (
    <>
      <Switch
        {...words}
        checked={pending ?? investor[name]}
        onChange={(on) => mutate({ body: { [name]: on } })}
      />
      <Notice tone="bad">{error?.message}</Notice>
    </>
  )
}

export function AccountSettings({ investor }: { investor: InvestorAccount }) {
  return (
    <>
      <Card>
        <div className="flex flex-wrap items-center gap-3">
          <Avatar name={investor.displayName} size={52} />
          <h2 className="max-w-full flex-1 break-words text-section">{investor.displayName}</h2>
        </div>
        <p className="text-small text-muted">{investor.email}</p>
        {investor.verified && investor.verifiedAt ? (
          <Chip tone="good" icon={BadgeCheck}>
            Verified {formatDate(investor.verifiedAt)}
          </Chip>
        ) : (
          <Chip tone="caution">Not verified</Chip>
        )}
      </Card>
      <Section title="E-mail me about">
        <Card>
          <MailSwitch
            investor={investor}
            name="mailUnreadMessages"
            label="Unread messages"
            hint="When a seller's message has waited 10 minutes."
          />
          <MailSwitch
            investor={investor}
            name="mailNewListings"
            label="New listings"
            hint="When a seller you follow publishes one that you can see."
          />
        </Card>
      </Section>
      <SignOutButton />
    </>
  )
}
