import { Redirect } from 'wouter'
import { Loaded, Page } from '@/components'
import { AccountSettings } from '@/features/account'
import { useInvestor } from '@/services/investor'

export default function AccountPage() {
  const me = useInvestor()
  if (!me.signedIn) return <Redirect to="/buyer" replace />
  return (
    <Page title="Account" back="/buyer">
      <Loaded query={me}>{(investor) => <AccountSettings investor={investor} />}</Loaded>
    </Page>
  )
}
