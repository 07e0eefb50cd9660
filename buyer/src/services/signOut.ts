import { createSignOuts } from '@offmarket/shared/api/sign-outs'
import { api } from './api'
import { credentials } from './session'

const signOuts = createSignOuts(api, localStorage)

/** Tells the server of sign-outs made offline, now and whenever the network returns. */
export function deliverSignOuts() {
  void signOuts.deliver()
  window.addEventListener('online', () => void signOuts.deliver())
}

export async function signOut() {
  const held = credentials.read()
  if (held) await signOuts.add(held.refreshToken)
  credentials.expire()
  await signOuts.deliver()
}
