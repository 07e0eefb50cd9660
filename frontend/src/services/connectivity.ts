import NetInfo from '@react-native-community/netinfo'

/** Reports whether the device has a network, whether or not the server can be reached over it. */
export function watchConnectivity(report: (online: boolean) => void) {
  // Left on, the reachability test would call a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false))
}
