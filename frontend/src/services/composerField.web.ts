import type { TextInputProps, TextStyle } from 'react-native'

const GROWING = { fieldSizing: 'content' } as TextStyle

/** A text area grows only when told to. With a real keyboard, Enter sends and Shift+Enter does not. */
export const composerFieldProps = (onSend: () => void): TextInputProps => ({
  numberOfLines: 1,
  style: GROWING,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent
    if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches)
      return
    event.preventDefault()
    onSend()
  },
})
