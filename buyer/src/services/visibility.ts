import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

/** False while the tab is hidden, which is what React Query means by focus. */
export const usePageVisible = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
