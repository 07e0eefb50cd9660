export type Scheme = 'dark' | 'light'

const dark = {
  screen: '#000000',
  card: '#0C1220',
  raised: '#101828',
  heading: '#F1F5F9',
  body: '#CBD5E1',
  muted: '#94A3B8',
  accent: '#0FA4E9',
  /** Text on a solid accent, good, caution or bad fill. */
  'on-accent': '#000000',
  good: '#34D399',
  caution: '#FBBF24',
  bad: '#F87171',
  /** Rating stars, and the fills and tints of caution. Too light for text. */
  star: '#FBBF24',
  /** The edge of a field or an outline button. */
  border: '#334155',
  /** The edge of a card. */
  outline: '#0D3752',
  divider: '#1B2537',
  /** Behind sheets and over photos, always with an opacity. */
  scrim: '#000000',
  'on-scrim': '#FFFFFF',
}

export type ColorToken = keyof typeof dark

const light: Record<ColorToken, string> = {
  screen: '#EAEEF3',
  card: '#FFFFFF',
  raised: '#F1F4F8',
  heading: '#0F172A',
  body: '#1E293B',
  muted: '#475569',
  accent: '#0356D0',
  'on-accent': '#FFFFFF',
  good: '#116932',
  caution: '#835309',
  bad: '#B42318',
  star: '#D97706',
  border: '#B8C4CE',
  outline: '#D5DBE4',
  divider: '#E0E5EC',
  scrim: '#0F172A',
  'on-scrim': '#FFFFFF',
}

export const PALETTES: Record<Scheme, Record<ColorToken, string>> = { dark, light }

/** `#0FA4E9` as `[15, 164, 233]`. */
export const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16))
