import { getMe, type SellerSession } from '@offmarket/shared/api/accounts'
import { setEndpointData } from '@/services/api'
import { beginSession, currentAccountId } from '@/services/session'
import { revokingSignIn } from '@/services/signOut'

export async function signInAs({ accessToken, refreshToken, seller }: SellerSession) {
  const begin = () => beginSession({ accountId: seller.id, accessToken, refreshToken })
  // A mailed link for another account signs the present one out.
  await (currentAccountId() === seller.id ? begin() : revokingSignIn(begin))
  setEndpointData(getMe, undefined, seller)
}
