import type { MediaKind } from '../vocabulary'

const OFFICE = 'application/vnd.openxmlformats-officedocument'
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument'

/** Each accepted type with its extensions, the usual one first. */
type Formats = Record<string, readonly [string, ...string[]]>

const IMAGES: Formats = {
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/heic': ['heic'],
  'image/heif': ['heif'],
  'image/webp': ['webp'],
  'image/avif': ['avif'],
  'image/gif': ['gif'],
  'image/tiff': ['tif', 'tiff'],
}

const VIDEOS: Formats = {
  'video/mp4': ['mp4'],
  'video/quicktime': ['mov'],
  'video/x-m4v': ['m4v'],
  'video/webm': ['webm'],
}

const DOCUMENTS: Formats = {
  'application/pdf': ['pdf'],
  'application/msword': ['doc'],
  [`${OFFICE}.wordprocessingml.document`]: ['docx'],
  [`${OPEN_DOCUMENT}.text`]: ['odt'],
  'application/rtf': ['rtf'],
  'application/vnd.ms-excel': ['xls'],
  [`${OFFICE}.spreadsheetml.sheet`]: ['xlsx'],
  'application/vnd.ms-excel.sheet.macroenabled.12': ['xlsm'],
  [`${OPEN_DOCUMENT}.spreadsheet`]: ['ods'],
  'text/csv': ['csv'],
  'text/tab-separated-values': ['tsv'],
  ...IMAGES,
}

const FORMATS: Record<MediaKind, Formats> = { photo: IMAGES, video: VIDEOS, document: DOCUMENTS }
const ALL_FORMATS = new Map(Object.entries({ ...VIDEOS, ...DOCUMENTS }))

export const WRONG_TYPE: Record<MediaKind, string> = {
  photo: 'This file is not a photo. Choose a JPEG, PNG, HEIC or WebP image.',
  video: 'This file is not a video we can play. Choose an MP4, MOV or WebM file.',
  document: 'Choose a PDF, an image, a spreadsheet or a word-processor file.',
}

export const isAccepted = (kind: MediaKind, mimeType: string) =>
  Object.keys(FORMATS[kind]).includes(mimeType)

const extensionOf = (fileName: string) => /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase() ?? ''

const typeByName = (fileName: string) =>
  [...ALL_FORMATS].find(([, extensions]) => extensions.includes(extensionOf(fileName)))?.[0]

/**
 * The accepted type that a file claims to be, or null. The name counts first, because pickers
 * mislabel: Windows calls a CSV an Excel file. The server goes by the content in the end.
 */
export function claimedType(kind: MediaKind, file: { fileName: string; mimeType: string }) {
  const labelled = file.mimeType.split(';')[0]?.trim().toLowerCase()
  return (
    [typeByName(file.fileName), labelled].find((type) => type && isAccepted(kind, type)) ?? null
  )
}

/** Makes the name end as a file of this type must, so that it opens in the right program. */
export function nameForType(fileName: string, mimeType: string): string {
  const extensions = ALL_FORMATS.get(mimeType)
  if (!extensions || extensions.includes(extensionOf(fileName))) return fileName
  const stem = typeByName(fileName) ? fileName.replace(/\.\w+$/, '') : fileName
  return `${stem}.${extensions[0]}`
}

/** "PDF", "XLSX". */
export const formatLabel = (mimeType: string) =>
  ALL_FORMATS.get(mimeType)?.[0].toUpperCase() ?? 'File'
