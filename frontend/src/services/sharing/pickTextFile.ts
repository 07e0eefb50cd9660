import { getDocumentAsync } from 'expo-document-picker'
import { openPicked } from './openPicked'

/** Null when the picker is closed. Every type is offered, since apps label CSV files in many ways. */
export async function pickTextFile() {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? []
  if (!asset) return null
  const file = openPicked(asset)
  return {
    name: asset.name,
    size: file.size,
    text: async () => new TextDecoder().decode(await file.arrayBuffer()),
  }
}
