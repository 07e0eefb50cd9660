import { PALETTES } from '@offmarket/shared/design/colors'
import { useScheme } from './scheme'

/** Colour values, for props that take no class name. */
export const useColors = () => PALETTES[useScheme()]

/** What a colour means. */
export type Tone = 'muted' | 'accent' | 'good' | 'caution' | 'bad'

export const TONE_TINTS: Record<Tone, string> = {
  muted: 'bg-muted/10',
  accent: 'bg-accent/10',
  good: 'bg-good/10',
  caution: 'bg-star/15',
  bad: 'bg-bad/10',
}

export const TONE_FILLS: Record<Tone, string> = {
  muted: 'bg-muted',
  accent: 'bg-accent',
  good: 'bg-good',
  caution: 'bg-star',
  bad: 'bg-bad',
}

/** A faint blue glow on black, a faint shadow on grey. */
export function useGlow() {
  const { accent, scrim } = useColors()
  return { boxShadow: useScheme() === 'dark' ? `0 0 18px ${accent}14` : `0 1px 3px ${scrim}0F` }
}
