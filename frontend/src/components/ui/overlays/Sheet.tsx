import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Panel, type PanelProps } from './Panel'
import { confirmDiscard } from './prompts'
import { SheetLayer } from './SheetLayer'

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
    <SheetLayer label={panel.title} onClose={close}>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <Panel {...panel} onClose={close} />
      </KeyboardAvoidingView>
    </SheetLayer>
  )
}
