import { returnPathField } from '@offmarket/shared/api/accounts'
import { useLocation } from 'wouter'

const KEY = 'offmarket.buyer.return.v1'

/** The open page, if it is one worth coming back to after signing in or being verified. */
export function useReturnPath(): string | undefined {
  const [path] = useLocation()
  const isDestination = !/^\/buyer(\/sign-in|\/account)?\/?$/.test(path)
  return isDestination ? returnPathField.safeParse(path).data : undefined
}

/** Keeps where the last mailed link leads, for the one that replaces it should it expire. */
export function rememberReturnPath(path: string | undefined) {
  if (path) localStorage.setItem(KEY, path)
  else localStorage.removeItem(KEY)
}

export const rememberedReturnPath = () => returnPathField.safeParse(localStorage.getItem(KEY)).data
