import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { createStore, useStore, type StoreApi } from 'zustand'
import { Layer, ModalLayer, type LayerProps } from './Layer'
import { OverlayHost } from './OverlayHost'

type Slot = StoreApi<{ sheet: ReactNode }>

const OuterSheet = createContext<Slot | null>(null)
const FILL = { flex: 1 }

const Shown = ({ slot }: { slot: Slot }) => useStore(slot).sheet

/** Draws a sheet, and over it the one that it opens. */
function Stacked({ children }: { children: ReactNode }) {
  const [slot] = useState((): Slot => createStore(() => ({ sheet: null as ReactNode })))
  return (
    <>
      <OuterSheet value={slot}>{children}</OuterSheet>
      <Shown slot={slot} />
    </>
  )
}

function InOuterSheet({ slot, children }: { slot: Slot; children: ReactNode }) {
  useLayoutEffect(() => slot.setState({ sheet: children }), [slot, children])
  useLayoutEffect(() => () => slot.setState({ sheet: null }), [slot])
  return null
}

/**
 * On iOS a sheet that another opens shares its modal. When two nested modals close together, UIKit
 * dismisses only the inner, and the outer stays to swallow every touch.
 */
export function SheetLayer({ children, ...layer }: LayerProps) {
  const outer = use(OuterSheet)
  const sheet = <Stacked>{children}</Stacked>
  if (outer && Platform.OS === 'ios') {
    return (
      <InOuterSheet slot={outer}>
        <Layer {...layer}>{sheet}</Layer>
      </InOuterSheet>
    )
  }
  return (
    <ModalLayer {...layer}>
      <GestureHandlerRootView style={FILL}>
        {sheet}
        <OverlayHost />
      </GestureHandlerRootView>
    </ModalLayer>
  )
}
