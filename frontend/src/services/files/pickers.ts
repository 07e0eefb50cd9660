import type { MediaKind } from '@offmarket/shared/vocabulary'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker'
import { Linking, Platform } from 'react-native'
import { toast } from '../toast'
import { sizeOf } from './device'
import { openDocumentPicker } from './documentPicker'
import type { PickedFile } from './types'

export type PickSource = MediaKind | 'camera'

const SECONDS_PER_DURATION_UNIT = Platform.OS === 'web' ? 1 : 0.001
const USUAL_TYPES = { photo: 'image/jpeg', video: 'video/mp4' }

/** Pickers may leave out the name, type and size. The size is always read from the file itself. */
function fromLibrary(kind: 'photo' | 'video', asset: ImagePickerAsset): PickedFile {
  const file = { uri: asset.uri, blob: asset.file }
  const { duration } = asset
  return {
    ...file,
    kind,
    fileName: asset.fileName || kind,
    mimeType: asset.mimeType || USUAL_TYPES[kind],
    sizeBytes: sizeOf(file),
    // A browser's own recordings report an endless duration.
    durationSeconds:
      duration && Number.isFinite(duration) ? duration * SECONDS_PER_DURATION_UNIT : undefined,
  }
}

async function takePhoto(): Promise<PickedFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    const settings = { label: 'Settings', onPress: () => void Linking.openSettings() }
    toast.error('Allow the camera in Settings to take a photo.', settings)
    return []
  }
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] })
  return (assets ?? []).map((asset) => fromLibrary('photo', asset))
}

async function pickFromLibrary(kind: 'photo' | 'video', limit: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [kind === 'photo' ? 'images' : 'videos'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  })
  return (assets ?? []).map((asset) => fromLibrary(kind, asset))
}

async function pickDocuments(limit: number): Promise<PickedFile[]> {
  const assets = await openDocumentPicker({ multiple: limit > 1 })
  return assets.map(({ uri, file: blob, name, mimeType }) => ({
    uri,
    blob,
    kind: 'document',
    fileName: name,
    mimeType: mimeType ?? '',
    sizeBytes: sizeOf({ uri, blob }),
  }))
}

/** Opens the device's picker. Empty when cancelled. Not every picker keeps to `limit`. */
export async function pickFiles(source: PickSource, limit: number): Promise<PickedFile[]> {
  try {
    if (source === 'camera') return await takePhoto()
    return await (source === 'document' ? pickDocuments(limit) : pickFromLibrary(source, limit))
  } catch {
    toast.error(`That could not be opened as a ${source === 'camera' ? 'photo' : source}.`)
    return []
  }
}
