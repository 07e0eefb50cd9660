import { outline } from './lettering'

/** A square filled with slanted lines of text, as SVG path data. It is scaled to cover a page. */
export interface WatermarkSheet {
  side: number
  path: string
}

const SIDE = 1000
const TEXT_SIZE = 26
const LONGEST_LINE = 620
const ROW_GAP = 150
const COLUMN_GAP = 90
const SLANT = (-24 * Math.PI) / 180
// From the centre to a corner: how far the slanted rows must reach.
const REACH = SIDE * Math.SQRT1_2

export function watermarkSheet(name: string, date: string): WatermarkSheet {
  // Set apart, so that a right-to-left name does not turn the date around.
  const who = outline(name)
  const when = outline(` · ${date}`, who.end)
  const glyphs = [...who.glyphs, ...when.glyphs]
  const size = Math.min(TEXT_SIZE, LONGEST_LINE / when.end)
  const step = when.end * size + COLUMN_GAP
  const [cos, sin] = [Math.cos(SLANT), Math.sin(SLANT)]

  const parts: string[] = []
  const rows = Math.floor(REACH / ROW_GAP)
  const columns = Math.ceil(REACH / step)
  for (let row = -rows; row <= rows; row++) {
    for (let column = -columns; column <= columns; column++) {
      // One line sits whole in the centre, where no aspect ratio crops it. Odd rows are staggered.
      const along = (column + (row % 2) / 2) * step - (step - COLUMN_GAP) / 2
      if (along > REACH || along + step < -REACH) continue
      const x = SIDE / 2 + along * cos - row * ROW_GAP * sin
      const y = SIDE / 2 + along * sin + row * ROW_GAP * cos
      for (const glyph of glyphs) {
        parts.push(glyph.transform(size * cos, size * sin, -size * sin, size * cos, x, y).toSVG())
      }
    }
  }
  return { side: SIDE, path: parts.join('') }
}
