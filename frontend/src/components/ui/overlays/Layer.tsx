import { useEffect, useId, type ReactNode } from 'react'
import { Modal, Platform, View } from 'react-native'
import { create } from 'zustand'

export interface LayerProps {
  label: string
  onClose: () => void
  children: ReactNode
}

const useOpenModals = create<string[]>(() => [])

/** A browser leaves a modal under another in the page, where screen readers would still find it. */
function useIsCovered() {
  const id = useId()
  useEffect(() => {
    useOpenModals.setState((open) => [...open, id], true)
    return () => useOpenModals.setState((open) => open.filter((other) => other !== id), true)
  }, [id])
  return useOpenModals((open) => Platform.OS === 'web' && open.slice(0, -1).includes(id))
}

export function ModalLayer({ label, onClose, children }: LayerProps) {
  const covered = useIsCovered()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS presents nothing while a modal fades out, and one sheet often leads to the next.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  )
}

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
