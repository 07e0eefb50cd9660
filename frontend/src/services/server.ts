const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? ''

if (!__DEV__ && !configured.startsWith('https://')) {
  throw new Error('A release build needs EXPO_PUBLIC_API_URL, and it must start with https://.')
}

export const SERVER_ORIGIN = configured || 'http://127.0.0.1:4000'
