import { fileTypeFromBuffer } from 'file-type'

const TABLES = ['text/csv', 'text/tab-separated-values']
const OLD_OFFICE = ['application/msword', 'application/vnd.ms-excel']
const SAMPLE_BYTES = 64 * 1024

const UTF16_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' }
// Text in any encoding has none of these, and binary files are full of them.
// eslint-disable-next-line no-control-regex
const CONTROL = /[\0-\x08\x0e-\x19]/
const OTHER_FORMAT = /^\s*(%PDF-|\{\\rtf|<(!doctype|\?xml|html|head|body|svg|script)\b)/i

/** Tables have no signature, and spreadsheets save them in many encodings. */
function isPlainText(bytes: Buffer): boolean {
  const encoding = UTF16_MARKS[bytes.toString('hex', 0, 2)] ?? 'utf-8'
  const sample = new TextDecoder(encoding).decode(bytes.subarray(0, SAMPLE_BYTES))
  return !CONTROL.test(sample) && !OTHER_FORMAT.test(sample)
}

/** A file's type by its content. The claim only settles what the content leaves open. */
export async function detectType(bytes: Buffer, claimedType: string): Promise<string | undefined> {
  // Asked first: a table whose first cell starts with "BM" or "MZ" has a binary format's signature.
  if (TABLES.includes(claimedType) && isPlainText(bytes)) return claimedType

  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined)
  if (detected?.ext === 'cfb' && OLD_OFFICE.includes(claimedType)) return claimedType
  return detected?.mime.replace('image/apng', 'image/png').replace(/-sequence$/, '')
}
