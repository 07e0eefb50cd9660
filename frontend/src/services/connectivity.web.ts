// In Chromium netinfo listens only for changes of connection type, and misses these two events.
export function watchConnectivity(report: (online: boolean) => void) {
  report(navigator.onLine)
  window.addEventListener('online', () => report(true))
  window.addEventListener('offline', () => report(false))
}
