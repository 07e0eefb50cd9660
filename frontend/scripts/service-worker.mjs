import { generateSW } from 'workbox-build'

// Workbox copies these into the worker as one line of text: one expression each, with no outer names.
const isAppPage = ({ request, url }) =>
  request.mode === 'navigate' &&
  !/^\/(api|buyer|i|socket\.io|health|unsubscribe)(\/|$)/.test(url.pathname)

const giveUpAfterThreeSeconds = async ({ request }) =>
  new Request(request, { signal: AbortSignal.timeout(3000) })

const failOnServerError = async ({ response }) =>
  response.status < 500 ? response : Promise.reject(new Error(response.statusText))

/** Writes `sw.js` into the web build, which keeps that build in the browser for offline use. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ['{index.html,*.ico}', '{_expo,assets}/**/*'],
    // The default leaves out libraries' files, and the fonts are among them.
    // Sentry's script is of no use offline.
    globIgnores: ['**/*.map', '**/sentry-*.js'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    // Every page, `/` too, is asked of the server first, so a new release shows on the next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: isAppPage,
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: '/index.html' },
          plugins: [
            { requestWillFetch: giveUpAfterThreeSeconds, fetchDidSucceed: failOnServerError },
          ],
        },
      },
    ],
  })
  // A file that was left out would only show as a blank page in a basement.
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}
