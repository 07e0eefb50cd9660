import {
  getInvestorMe,
  updateInvestorMe,
  type InvestorAccount,
} from '@offmarket/shared/api/accounts'
import { Hourglass } from 'lucide-react'
import { useEffect } from 'react'
import { Card, EmptyState, Notice } from '@/components'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { useReturnPath } from './returnPath'
import { VerificationForm } from './VerificationForm'

const CHECK_EVERY_MS = 5000

const SETBACKS: Partial<Record<InvestorAccount['verification'], string>> = {
  declined: 'Your last request was declined. You can add detail and ask again.',
  removed:
    'Your verification was removed, so listings and conversations are closed to you. They come back if you are verified again.',
}

/** All that an unverified investor can do: ask, then wait. The open page is remembered for later. */
export function Verification({ investor }: { investor: InvestorAccount }) {
  const returnTo = useReturnPath()
  const { mutate: update } = useEndpointMutation(updateInvestorMe)
  useEffect(() => {
    if (returnTo) update({ body: { returnTo } })
  }, [returnTo, update])
  // Only verified investors hold a socket, so the news of being verified has to be asked for.
  useEndpoint(getInvestorMe, undefined, { refetchInterval: CHECK_EVERY_MS })

  if (investor.verification === 'pending') {
    return (
      <Card>
        <EmptyState icon={Hourglass} tone="caution" title="Waiting for verification">
          Your request is with the people who run this service. We will e-mail{' '}
          <strong className="font-semibold text-heading">{investor.email}</strong> when they decide,
          so you can close this page.
        </EmptyState>
      </Card>
    )
  }
  return (
    <Card>
      <div>
        <h2 className="text-title">Get verified</h2>
        <p className="text-small text-muted">
          Sellers here deal only with verified investors. A person checks your details, and sellers
          are not shown them.
        </p>
      </div>
      <Notice tone="caution">{SETBACKS[investor.verification]}</Notice>
      <VerificationForm investor={investor} />
    </Card>
  )
}
