/** Each colour on a faint tint of itself. */
export const TONES = {
  accent: 'bg-accent/10 text-accent',
  good: 'bg-good/10 text-good',
  caution: 'bg-caution/10 text-caution',
  bad: 'bg-bad/10 text-bad',
  muted: 'bg-muted/10 text-muted',
}

export type Tone = keyof typeof TONES
