/** pdf-lib unpacks streams without a limit, into buffers that a worker's heap limit does not count. */
import { decodePDFRawStream, PDFContext } from '@cantoo/pdf-lib'
import { Refusal } from './protocol'

/** Only a PDF's structure is unpacked, never its pictures, and that is a few megabytes. */
const BUDGET_BYTES = 128 * 1024 * 1024

interface Decoder {
  buffer: Uint8Array
  ensureBuffer(bytes: number): Uint8Array
}

const tooComplex = () =>
  new Refusal('This PDF unpacks to too much data. Save a simpler copy and try again.')

// The library does not export the class that all its decoders extend.
const sample = decodePDFRawStream(PDFContext.create().stream('', { Filter: 'ASCIIHexDecode' }))
const decoders = Object.getPrototypeOf(Object.getPrototypeOf(sample)) as Decoder
const { ensureBuffer } = decoders
let left = Infinity

decoders.ensureBuffer = function (bytes) {
  const held = this.buffer.length
  if (bytes > held) {
    left -= Math.max(bytes, held * 2) - held
    if (left < 0) throw tooComplex()
  }
  return ensureBuffer.call(this, bytes)
}

/** For one PDF at a time, which is how a worker thread takes them. */
export function withinBudget<Result>(work: () => Promise<Result>) {
  left = BUDGET_BYTES
  // The parser skips an object that it cannot read, so the refusal may not have come through.
  return work().finally(() => {
    if (left < 0) throw tooComplex()
  })
}
