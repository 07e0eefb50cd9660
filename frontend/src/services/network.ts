import { create } from 'zustand'
import { watchConnectivity } from './connectivity'

const useNetwork = create(() => true)

watchConnectivity((online) => useNetwork.setState(online))

export const useOnline = () => useNetwork()
export const isOnline = () => useNetwork.getState()

/** Returns the function that stops listening. */
export const onNetworkChange = (listener: (online: boolean) => void) =>
  useNetwork.subscribe(listener)
