import { returnPathField } from '@offmarket/shared/api/accounts'
import { useLocation } from 'wouter'

/** The open page, if it is one worth coming back to after signing in or being verified. */
export function useReturnPath(): string | undefined {
  const [path] = useLocation()
  const isDestination = !/^\/buyer(\/sign-in|\/account)?\/?$/.test(path)
  return isDestination ? returnPathField.safeParse(path).data : undefined
}
