import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { confirmDiscard } from './prompts'

/**
 * Asks before a screen with unsaved input is left by Back or a swipe. Call the returned function
 * just before leaving on purpose, such as after a save.
 */
export function useDiscardGuard(dirty: boolean) {
  const navigation = useNavigation()
  const released = useRef(false)

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return () => {
    released.current = true
  }
}
