import { useEffect } from 'react'
import { currentConnection } from '@/services/socket'

/** Runs for as long as one account is signed in, whichever screen is open. */
export function SignedInServices() {
  useEffect(() => void currentConnection(), [])

  return null
}
