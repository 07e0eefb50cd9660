import { Platform } from 'react-native'

/** Spread on a scroll view, so that a browser's keyboard can scroll it when it holds no control. */
export const KEYBOARD_SCROLLS = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {}
