/** The server serves the web build itself; only Expo's dev server is another origin. */
export const SERVER_ORIGIN = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin
