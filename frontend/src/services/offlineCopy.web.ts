import { onAppActiveChange } from './appState'
import { onNetworkChange } from './network'

// A failure only leaves the older copy in place until the next try.
const refresh = () =>
  navigator.serviceWorker
    .register('/sw.js')
    .then((registration) => registration.update())
    .catch(() => {})

/** Has the browser keep the current release, so that the app opens with no network. */
export function keepOfflineCopy() {
  // Browsers offer service workers only over HTTPS and on localhost; only an export has the file.
  if (__DEV__ || !('serviceWorker' in navigator)) return
  void refresh()
  onAppActiveChange((active) => active && void refresh())
  onNetworkChange((online) => online && void refresh())
}
