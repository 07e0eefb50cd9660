import * as Haptics from 'expo-haptics'

// A device without a vibrator rejects, which the seller need not hear about.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {})

export const haptics = {
  tap: () => quietly(Haptics.selectionAsync()),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
}
