import { getInvestorMe } from '@offmarket/shared/api/accounts'
import { useEndpoint } from './api'
import { useSignedInId } from './session'

/** The signed-in investor's own record. `data` stays undefined while signed out. */
export function useInvestor() {
  const signedIn = useSignedInId() !== null
  return { signedIn, ...useEndpoint(getInvestorMe, undefined, { enabled: signedIn }) }
}
