export const FILE_KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', encoding: 'utf8' },
  png: { mimeType: 'image/png', UTI: 'public.png', encoding: 'base64' },
} as const

export interface MadeFile {
  /** Without its extension. */
  name: string
  kind: keyof typeof FILE_KINDS
  /** Text, or base64 for an image. */
  content: string
}
