import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { OverlayHost } from '@/components/ui'
import { queryClient } from '@/services/api'
import { startCrashReports } from '@/services/crashReports'
import { keepOfflineCopy } from '@/services/offlineCopy'
import { restoreSession, useSession } from '@/services/session'
import { deliverSignOuts } from '@/services/signOut'
import { useColors, useScheme } from '@/theme'
import { FONTS } from '@/theme/fonts'

startCrashReports()
void SplashScreen.preventAutoHideAsync()
keepOfflineCopy()

function useNavigationTheme() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const { screen, accent } = useColors()
  return { ...base, colors: { ...base.colors, background: screen, primary: accent } }
}

export function RootLayout() {
  const theme = useNavigationTheme()
  const [fontsLoaded, fontError] = useFonts(FONTS)
  // A browser swaps fonts in as they arrive; a phone would keep text in the wrong one.
  const canDraw = fontsLoaded || fontError !== null || Platform.OS === 'web'
  const sessionKnown = useSession((session) => session.status !== 'loading')

  useEffect(() => void restoreSession(), [])
  useEffect(deliverSignOuts, [])
  useEffect(() => {
    if (canDraw && sessionKnown) SplashScreen.hide()
  }, [canDraw, sessionKnown])

  if (!canDraw) return null
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={theme}>
            <StatusBar style="auto" />
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
            <OverlayHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
