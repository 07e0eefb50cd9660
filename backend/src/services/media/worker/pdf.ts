import { grayscale, ParseSpeeds, PDFDocument, PDFInvalidObject } from '@cantoo/pdf-lib'
import { withinBudget } from './pdf-budget'
import { Refusal } from './protocol'
import type { WatermarkSheet } from './watermark'

const TRIAL_SHEET: WatermarkSheet = { side: 10, path: 'M0 0L10 10L0 10Z' }

/** The library keeps a decrypted file's old index, by which some readers take it for encrypted still. */
function dropOldIndex({ context }: PDFDocument) {
  if (!context.isDecrypted) return
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFInvalidObject)) continue
    const source = Buffer.alloc(object.sizeInBytes())
    object.copyBytesInto(source, 0)
    if (source.includes('/XRef')) context.delete(ref)
  }
}

async function drawOver(bytes: Buffer, { side, path }: WatermarkSheet): Promise<Uint8Array> {
  // The empty password opens a PDF that only restricts printing or copying.
  const options = { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Fastest }
  const pdf = await PDFDocument.load(bytes, options)
  dropOldIndex(pdf)
  const pages = pdf.getPages()
  if (pages.length === 0) throw new Error('The PDF has no pages')

  // Embedded once and shared by all pages, so that a long document barely grows.
  const drawing = (await PDFDocument.create()).addPage([side, side])
  drawing.drawSvgPath(path, { x: 0, y: side, color: grayscale(0.45) })
  const sheet = await pdf.embedPage(drawing)

  for (const page of pages) {
    const box = page.getCropBox()
    const cover = Math.max(Math.abs(box.width), Math.abs(box.height))
    page.drawPage(sheet, {
      x: box.x + (box.width - cover) / 2,
      y: box.y + (box.height - cover) / 2,
      width: cover,
      height: cover,
      opacity: 0.3,
    })
  }
  return pdf.save({ objectsPerTick: Infinity, updateFieldAppearances: false })
}

/** Draws the sheet over every page. The same input gives the same bytes, which ranges rely on. */
export const stampPdf = (bytes: Buffer, sheet: WatermarkSheet) =>
  withinBudget(() => drawOver(bytes, sheet))

/** False for a PDF that needs a password or that cannot be parsed. */
export const canStampPdf = (bytes: Buffer) =>
  stampPdf(bytes, TRIAL_SHEET).then(
    () => true,
    (error: unknown) => (error instanceof Refusal ? Promise.reject(error) : false),
  )
