import { channelsOf, PALETTES, type Scheme } from './colors'

const variablesOf = (scheme: Scheme) =>
  Object.fromEntries(
    Object.entries(PALETTES[scheme]).map(([token, hex]) => [
      `--color-${token}`,
      channelsOf(hex).join(' '),
    ]),
  )

const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
)

/** Font size and line height in pixels; each becomes a class such as `text-title`. */
export const TYPE_SCALE = {
  display: [28, 34],
  title: [22, 30],
  section: [18, 24],
  subtitle: [16, 22],
  base: [16, 26],
  small: [14, 22],
  caption: [13, 18],
  label: [11, 14],
  figure: [19, 25],
  mono: [14, 20],
} as const

export const RADII = { field: '10px', card: '14px', sheet: '22px' }

interface CssRules {
  [selectorOrProperty: string]: string | CssRules
}
type AddBase = (rules: CssRules) => void

/**
 * The Tailwind 3 preset of both clients. It replaces Tailwind's colours, so that only semantic
 * tokens exist, and follows the system's light or dark setting. Font families are left to each
 * client, since phones load one family for each weight.
 */
export const designPreset = {
  content: [],
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      fontSize: Object.fromEntries(
        Object.entries(TYPE_SCALE).map(([name, [size, lineHeight]]) => [
          name,
          [`${size}px`, `${lineHeight}px`] as [string, string],
        ]),
      ),
      letterSpacing: { label: '1px' },
      borderRadius: RADII,
      maxWidth: { column: '640px' },
    },
  },
  plugins: [
    ({ addBase }: { addBase: AddBase }) =>
      addBase({
        ':root': variablesOf('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf('dark') },
      }),
  ],
}
