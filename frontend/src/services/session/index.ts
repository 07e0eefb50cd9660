import { useSession } from './session'

export {
  beginSession,
  currentRefreshToken,
  endSession,
  forgetDeletedAccount,
  restoreSession,
  useSession,
} from './session'

/** The signed-in seller's id. Signed-in screens are unmounted whenever it changes. */
export const useAccountId = () => useSession((session) => session.accountId ?? '')

export const currentAccountId = () => useSession.getState().accountId
