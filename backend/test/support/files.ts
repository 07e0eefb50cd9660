/** Small files for tests, drawn here or kept in test/media/fixtures. */
import { PDFDocument } from '@cantoo/pdf-lib'
import { readFileSync } from 'node:fs'
import sharp from 'sharp'

export const fixture = (name: string) =>
  readFileSync(new URL(`../media/fixtures/${name}`, import.meta.url))

export const plainImage = (width = 64, height = 48, background = '#3377aa') =>
  sharp({ create: { width, height, channels: 3, background } })

export async function pdfOf({ pages = 1, security = undefined } = {}) {
  const pdf = await PDFDocument.create()
  for (let page = 1; page <= pages; page++)
    pdf.addPage().drawText(`Deal sheet, page ${page}`, { x: 60, y: 700 })
  if (security) pdf.encrypt(security)
  return Buffer.from(await pdf.save())
}
