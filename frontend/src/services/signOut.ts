import { createSignOuts } from '@offmarket/shared/api/sign-outs'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { api } from './api'
import { onNetworkChange } from './network'
import { currentRefreshToken } from './session'

const signOuts = createSignOuts(api, AsyncStorage)

/** Tells the server of sign-outs made offline. Returns the function that stops watching. */
export function deliverSignOuts() {
  void signOuts.deliver()
  return onNetworkChange((online) => online && void signOuts.deliver())
}

/** Runs `leave`, which drops this device's tokens, and then ends their sign-in on the server. */
export async function revokingSignIn(leave: () => Promise<void>) {
  const refreshToken = currentRefreshToken()
  if (refreshToken) await signOuts.add(refreshToken)
  await leave()
  void signOuts.deliver()
}
