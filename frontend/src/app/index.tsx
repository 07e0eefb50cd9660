import { router, useFocusEffect } from 'expo-router'
import { HOME } from '@/services/navigation'

// Not a Redirect, which would mount a running app a second time.
const goHome = () => router.dismissTo(HOME)

export default function Index() {
  useFocusEffect(goHome)
  return null
}
