import NetInfo from '@react-native-community/netinfo'
import { onAppActiveChange } from './appState'

/** Reports whether the device has a network, whether or not the server can be reached over it. */
export function watchConnectivity(report: (online: boolean) => void) {
  // Left on, the reachability test would call a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false))
  // iOS reports no change while the app is in the background, and it would come back offline.
  onAppActiveChange((active) => active && void NetInfo.refresh())
}
