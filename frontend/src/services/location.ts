import type { Pin } from '@offmarket/shared/listings/form'
import * as Location from 'expo-location'

const FIX_TIMEOUT_MS = 20_000
/** With "approximate location" a phone reports a spot kilometres away. */
const MAX_ERROR_METRES = 500

export type Position = { pin: Pin } | { problem: 'denied' | 'unavailable' | 'imprecise' }

async function locate(): Promise<Position> {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
  if ((coords.accuracy ?? 0) > MAX_ERROR_METRES) return { problem: 'imprecise' }
  return { pin: { lat: coords.latitude, lng: coords.longitude } }
}

/** Reads the permission without asking for it. */
export const locationPermission = async () =>
  (await Location.getForegroundPermissionsAsync()).status

/** Asks for permission the first time. */
export async function currentPosition(): Promise<Position> {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync()
    if (!granted) return { problem: 'denied' }
    // Indoors a fix may never come, and the library has no timeout.
    const timeout = new Promise<never>((_, reject) => (timer = setTimeout(reject, FIX_TIMEOUT_MS)))
    return await Promise.race([locate(), timeout])
  } catch {
    return { problem: 'unavailable' }
  } finally {
    clearTimeout(timer)
  }
}
