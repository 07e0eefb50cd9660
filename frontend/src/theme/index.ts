export type { ColorToken } from '@offmarket/shared/design/colors'
export { cn } from './cn'
export { TONE_FILLS, TONE_TINTS, useColors, useGlow, type Tone } from './colors'
export { useScheme } from './scheme'
