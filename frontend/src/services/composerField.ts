import type { TextInputProps } from 'react-native'

/** A phone's multi-line field grows by itself, and its Return key starts a new line. */
export const composerFieldProps: (onSend: () => void) => TextInputProps = () => ({})
