/** Only development may fall back: scripts/release-check.js refuses a release without HTTPS. */
export const SERVER_ORIGIN =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || 'http://127.0.0.1:4000'
