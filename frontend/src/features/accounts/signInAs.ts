import { getMe, type SellerSession } from '@offmarket/shared/api/accounts'
import { setEndpointData } from '@/services/api'
import { beginSession } from '@/services/session'

export async function signInAs({ accessToken, refreshToken, seller }: SellerSession) {
  await beginSession({ accountId: seller.id, accessToken, refreshToken })
  setEndpointData(getMe, undefined, seller)
}
