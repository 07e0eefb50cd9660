const { designPreset } = require('../shared/src/design/preset')

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset'), designPreset],
  theme: {
    // Phones load one family for each weight; the names are those of src/theme/fonts.ts.
    fontFamily: {
      heading: ['DMSans_700Bold', 'sans-serif'],
      title: ['DMSans_600SemiBold', 'sans-serif'],
      body: ['SourceSans3_400Regular', 'sans-serif'],
      strong: ['SourceSans3_600SemiBold', 'sans-serif'],
      mono: ['SpaceMono_400Regular', 'monospace'],
      figure: ['SpaceMono_700Bold', 'monospace'],
    },
  },
}
