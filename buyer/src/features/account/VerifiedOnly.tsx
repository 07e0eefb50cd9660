import type { InvestorAccount } from '@offmarket/shared/api/accounts'
import type { ReactNode } from 'react'
import { Loaded, Page } from '@/components'
import { useInvestor } from '@/services/investor'
import { SignInForm } from './SignInForm'
import { Verification } from './Verification'

/** Wraps a whole page, and stands in for it until the visitor is signed in and verified. */
export function VerifiedOnly({
  children,
}: {
  children: ReactNode | ((investor: InvestorAccount) => ReactNode)
}) {
  const me = useInvestor()
  if (!me.signedIn) {
    return (
      <Page title="Sign in as an investor">
        <p className="-mt-2 text-muted">
          See the off-market properties that sellers share with you, and talk to them directly.
        </p>
        <SignInForm />
      </Page>
    )
  }
  if (me.data?.verified) return typeof children === 'function' ? children(me.data) : children
  return (
    <Page>
      <Loaded query={me}>{(investor) => <Verification investor={investor} />}</Loaded>
    </Page>
  )
}
