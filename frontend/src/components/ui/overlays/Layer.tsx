import type { ReactNode } from 'react'
import { Modal, Platform, View } from 'react-native'

export interface LayerProps {
  label: string
  onClose: () => void
  children: ReactNode
}

export const ModalLayer = ({ label, onClose, children }: LayerProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    // iOS presents nothing while a modal fades out, and one sheet often leads to the next.
    animationType={Platform.OS === 'android' ? 'fade' : 'none'}
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
)

/**
 * Holds a question or a menu. iOS refuses to present a picker or the share sheet while a modal is
 * closing, which is just what a chosen item does next, so there it is a plain view over its host.
 */
export function Layer(props: LayerProps) {
  if (Platform.OS !== 'ios') return <ModalLayer {...props} />
  return (
    <View aria-modal onAccessibilityEscape={props.onClose} className="absolute inset-0">
      {props.children}
    </View>
  )
}
