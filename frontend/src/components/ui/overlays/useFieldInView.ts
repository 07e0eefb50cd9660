import { useEffect, useRef } from 'react'
import { Keyboard, Platform, TextInput, type ScrollView, type View } from 'react-native'

const LABEL_HEIGHT = 32

/**
 * Scrolls the field in use to the top of a sheet that the keyboard has shortened. Android and
 * browsers keep it in view by themselves.
 */
export function useFieldInView() {
  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null)

  useEffect(() => {
    if (Platform.OS !== 'ios') return
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_, top) => scroller.current?.scrollTo({ y: Math.max(0, top - LABEL_HEIGHT) }),
        // The field belongs to another sheet.
        () => {},
      )
    })
    return () => shown.remove()
  }, [])

  return { scroller, content }
}
