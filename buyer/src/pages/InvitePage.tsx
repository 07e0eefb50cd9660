import { getLanding, type Landing } from '@offmarket/shared/api/landing'
import { isDead } from '@offmarket/shared/invites/standing'
import { useParams } from 'wouter'
import { Loaded, Notice, Page } from '@/components'
import { SignInForm, Verification } from '@/features/account'
import { Arrival, DeadEnd, Invitation, OwnLinkNotice, UnknownLink } from '@/features/landing'
import { useEndpoint } from '@/services/api'
import { useInvestor } from '@/services/investor'

function NextStep({ slug, landing: { state, sellerName } }: { slug: string; landing: Landing }) {
  const me = useInvestor()
  if (isDead(state)) return <DeadEnd state={state} sellerName={sellerName} />

  const closed = state !== 'live' && (
    <Notice tone="caution">
      {state === 'full' ? 'This link is full.' : 'This link takes nobody new.'} It still opens for
      those who have already joined.
    </Notice>
  )
  if (!me.signedIn) {
    return (
      <>
        {closed}
        <SignInForm />
      </>
    )
  }
  return (
    <Loaded query={me} skeleton={[260]}>
      {(investor) => (
        <>
          {/* The key opens the link again on being verified. */}
          <Arrival key={String(investor.verified)} slug={slug} verified={investor.verified} />
          {!investor.verified && closed}
          {!investor.verified && <Verification investor={investor} />}
        </>
      )}
    </Loaded>
  )
}

export default function InvitePage() {
  const { slug } = useParams<{ slug: string }>()
  const landing = useEndpoint(getLanding, { params: { slug } })
  const unknown = landing.error?.status === 404 || landing.error?.status === 400
  return (
    <Page>
      <OwnLinkNotice slug={slug} />
      {unknown ? (
        <UnknownLink />
      ) : (
        <Loaded query={landing} skeleton={[170, 320]}>
          {(data) => (
            <>
              <Invitation sellerName={data.sellerName} />
              <NextStep slug={slug} landing={data} />
            </>
          )}
        </Loaded>
      )}
    </Page>
  )
}
