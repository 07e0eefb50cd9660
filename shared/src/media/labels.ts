import { DOC_TYPE_LABELS, type DocType, type MediaKind } from '../vocabulary'
import { formatLabel } from './formats'
import { MEGABYTE } from './limits'

/** What a file is, without its name, which may hold the address: "Photo", "Deal sheet". */
export function fileLabel({ kind, docType }: { kind: MediaKind; docType?: DocType | null }) {
  if (kind === 'document') return DOC_TYPE_LABELS[docType ?? 'other']
  return kind === 'photo' ? 'Photo' : 'Video'
}

function formatSize(bytes: number): string {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1024)} KB`
  return `${Number((bytes / MEGABYTE).toFixed(1))} MB`
}

/** "PDF · 1.2 MB". */
export const fileFacts = (file: { mimeType: string; sizeBytes: number }) =>
  `${formatLabel(file.mimeType)} · ${formatSize(file.sizeBytes)}`

/** "2:05". */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds)
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`
}
