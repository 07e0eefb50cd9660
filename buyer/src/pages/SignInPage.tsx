import { Redirect } from 'wouter'
import { useLocationProperty } from 'wouter/use-browser-location'
import { Page } from '@/components'
import { ConfirmLink } from '@/features/account'

export default function SignInPage() {
  const hash = useLocationProperty(() => location.hash)
  const token = new URLSearchParams(hash.slice(1)).get('token')
  if (!token) return <Redirect to="/buyer" replace />
  return (
    <Page>
      <ConfirmLink key={token} token={token} />
    </Page>
  )
}
