import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { ModalLayer } from './Layer'
import { OverlayHost } from './OverlayHost'
import { Panel, type PanelProps } from './Panel'
import { confirmDiscard } from './prompts'

interface SheetProps extends PanelProps {
  visible?: boolean
  /** Closing asks first, since something typed would be lost. */
  dirty?: boolean
}

const FILL = { flex: 1 }

export function Sheet({ visible = true, dirty, onClose, ...panel }: SheetProps) {
  if (!visible) return null

  async function askToClose() {
    if (!dirty || (await confirmDiscard())) onClose()
  }
  const close = () => void askToClose()

  return (
    <ModalLayer label={panel.title} onClose={close}>
      <GestureHandlerRootView style={FILL}>
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <Panel {...panel} onClose={close} />
        </KeyboardAvoidingView>
        <OverlayHost />
      </GestureHandlerRootView>
    </ModalLayer>
  )
}
