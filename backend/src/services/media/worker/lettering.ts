/** Text as outlines, from fonts that install with the server: no system font is needed. */
import { create, type Font, type Path } from 'fontkit'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'

const noto = (family: string, subset: string) =>
  `@fontsource/${family}/files/${family}-${subset}-600-normal.woff`

const LAST_RESORT = '@fontsource/unifontex/files/unifontex-latin-400-normal.woff'

/** In order of preference. Unifont is plain, but has every script that is in everyday use. */
const FONT_FILES = [
  ...['latin', 'latin-ext', 'vietnamese', 'cyrillic', 'cyrillic-ext', 'greek', 'devanagari'].map(
    (subset) => noto('noto-sans', subset),
  ),
  ...['arabic', 'hebrew', 'thai', 'bengali', 'tamil'].map((script) =>
    noto(`noto-sans-${script}`, script),
  ),
  LAST_RESORT,
]

const { resolve } = createRequire(import.meta.url)
const opened = new Map<string, Font>()

function fontIn(file: string): Font {
  const font = opened.get(file) ?? (create(readFileSync(resolve(file))) as Font)
  opened.set(file, font)
  return font
}

const covers = (font: Font, text: string) =>
  [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0))

const NEUTRAL = /^[\p{Z}\p{P}\p{Cf}]+$/u
const RIGHT_TO_LEFT_START = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u

/** Stretches of text that one font draws. Spaces stay with the word before them, for shaping. */
function runsOf(text: string) {
  const runs: { font: Font; text: string }[] = []
  for (const { segment } of new Intl.Segmenter().segment(text.normalize())) {
    const last = runs.at(-1)
    const font =
      last && NEUTRAL.test(segment) && covers(last.font, segment)
        ? last.font
        : fontIn(FONT_FILES.find((file) => covers(fontIn(file), segment)) ?? LAST_RESORT)
    if (last?.font === font) last.text += segment
    else runs.push({ font, text: segment })
  }
  return RIGHT_TO_LEFT_START.test(text) ? runs.reverse() : runs
}

/** One line, one unit high, that starts at x = `start` on the baseline. y grows downwards. */
export function outline(text: string, start = 0): { glyphs: Path[]; end: number } {
  const glyphs: Path[] = []
  let end = start
  for (const run of runsOf(text)) {
    const unit = 1 / run.font.unitsPerEm
    const laidOut = run.font.layout(run.text)
    for (const [index, { xAdvance, xOffset, yOffset }] of laidOut.positions.entries()) {
      const path = laidOut.glyphs[index]?.path
      if (path)
        glyphs.push(path.transform(unit, 0, 0, -unit, end + xOffset * unit, -yOffset * unit))
      end += xAdvance * unit
    }
  }
  return { glyphs, end }
}
