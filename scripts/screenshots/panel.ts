/** Lays phone screens side by side, each above its caption. */
import type { Browser } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import sharp from 'sharp'

export const PHONE = { width: 390, height: 800 }

export type Scheme = 'dark' | 'light'

export interface Shot {
  caption: string
  png: Buffer
}

const LOOKS = {
  dark: { ground: '#12304d, #060a14', bezel: '#2b3a52', screen: '#000000', text: '#f1f5f9' },
  light: { ground: '#ffffff, #c5d7f0', bezel: '#0f172a', screen: '#eaeef3', text: '#0f172a' },
}

const font = readFileSync(
  createRequire(new URL('../../buyer/', import.meta.url)).resolve(
    '@fontsource/dm-sans/files/dm-sans-latin-600-normal.woff2',
  ),
  'base64',
)

const figure = ({ caption, png }: Shot) =>
  `<figure><img src="data:image/png;base64,${png.toString('base64')}">${caption}</figure>`

export async function savePanel(browser: Browser, scheme: Scheme, shots: Shot[], path: string) {
  const { ground, bezel, screen, text } = LOOKS[scheme]
  const page = await browser.newPage({ deviceScaleFactor: 1 })
  await page.setContent(`<style>
    @font-face { font-family: caption; src: url(data:font/woff2;base64,${font}) }
    html { background: ${bezel} }
    body { margin: 0; width: max-content; padding: 48px 56px 24px; text-align: center;
      font: 25px/32px caption; color: ${text}; background: radial-gradient(at top, ${ground}) }
    main { display: flex; gap: 40px }
    figure { margin: 0 }
    img { display: block; width: ${PHONE.width}px; margin-bottom: 22px; border: 7px solid ${bezel};
      padding-top: 10px; background: ${screen};
      border-radius: 30px; box-shadow: 0 18px 40px #0005 }
    footer { margin-top: 20px; font-size: 18px; opacity: 0.7 }
  </style><main>${shots.map(figure).join('')}</main><footer>Sample data, in the web build</footer>`)
  await page.evaluate('document.fonts.ready')
  await sharp(await page.locator('body').screenshot())
    .webp({ quality: 92, effort: 6, smartSubsample: true })
    .toFile(path)
}
