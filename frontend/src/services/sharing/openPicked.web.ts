import type { DocumentPickerAsset } from 'expo-document-picker'

export const openPicked = (asset: DocumentPickerAsset): Blob => asset.file as Blob
