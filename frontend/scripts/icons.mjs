// Draws every picture in assets/ from the mark and the palettes. Run `npm run icons` after changing either.
import { PALETTES } from '@offmarket/shared/design/colors'
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url))
const mark = JSON.parse(readFileSync(inApp('src/theme/mark.json'), 'utf8'))
const { dark, light } = PALETTES

const ground = (radius) => `
  <radialGradient id="glow" cy="0.4" r="0.75">
    <stop stop-color="${dark.outline}"/><stop offset="1" stop-color="${dark.card}"/>
  </radialGradient>
  <rect width="1" height="1" rx="${radius}" fill="url(#glow)"/>`

/** `share` is how much of the picture's width the mark's box takes. */
const PICTURES = {
  // The App Store refuses an icon with an alpha channel, and iOS rounds the corners itself.
  icon: { pixels: 1024, share: 0.66, fill: dark.accent, behind: ground(0), opaque: true },
  // An Android launcher may crop to a circle 66/108 as wide as the picture.
  'adaptive-icon': { pixels: 1024, share: 0.48, fill: dark.accent },
  'splash-dark': { pixels: 512, share: 1, fill: dark.accent },
  'splash-light': { pixels: 512, share: 1, fill: light.accent },
  // Android draws only this one's outline, in white.
  'notification-icon': { pixels: 96, share: 1, fill: dark['on-scrim'] },
  favicon: { pixels: 96, share: 0.8, fill: dark.accent, behind: ground(0.22) },
}

for (const [name, { pixels, share, fill, behind = '', opaque }] of Object.entries(PICTURES)) {
  const margin = (1 - share) / 2
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 1 1">
    ${behind}
    <path d="${mark.path}" fill="${fill}" fill-rule="evenodd"
      transform="translate(${margin} ${margin}) scale(${share / mark.size})"/>
  </svg>`
  const picture = sharp(Buffer.from(svg))
  if (opaque) picture.removeAlpha()
  await picture.png({ compressionLevel: 9 }).toFile(inApp(`assets/${name}.png`))
}
