import '@/theme/global.css'

export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen'
export { RootLayout as default } from '@/screens/RootLayout'
