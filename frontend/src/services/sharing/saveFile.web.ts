import { FILE_KINDS, type MadeFile } from './types'

const RELEASE_AFTER_MS = 60_000

export async function saveFile({ name, kind, content }: MadeFile) {
  const { mimeType, encoding } = FILE_KINDS[kind]
  const bytes =
    encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: `${name}.${kind}` }).click()
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_AFTER_MS)
}
