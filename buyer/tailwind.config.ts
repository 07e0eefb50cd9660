import type { Config } from 'tailwindcss'
import { designPreset } from '../shared/src/design/preset'

export default {
  presets: [designPreset],
  content: { relative: true, files: ['./index.html', './src/**/*.{ts,tsx}'] },
  future: { hoverOnlyWhenSupported: true },
  theme: {
    fontFamily: {
      sans: ['"Source Sans 3"', 'system-ui', 'sans-serif'],
      heading: ['"DM Sans"', 'system-ui', 'sans-serif'],
      mono: ['"Space Mono"', 'ui-monospace', 'monospace'],
    },
  },
} satisfies Config
