import { openDocumentPicker } from '../files/documentPicker'
import { openPicked } from './openPicked'

/** Null when the picker is closed. */
export async function pickTextFile() {
  const [asset] = await openDocumentPicker({ multiple: false })
  if (!asset) return null
  const file = openPicked(asset)
  return {
    name: asset.name,
    size: file.size,
    text: async () => new TextDecoder().decode(await file.arrayBuffer()),
  }
}
