import { useEffect, useId } from 'react'
import { create } from 'zustand'
import { PromptView } from './PromptView'
import { ToastView } from './ToastView'

const useHosts = create<string[]>(() => [])

/**
 * Shows toasts, questions and menus. A modal covers everything outside it, so each one holds a host
 * of its own beside the root's, and only the host that was mounted last draws.
 */
export function OverlayHost() {
  const id = useId()
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true)
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true)
  }, [id])

  if (!useHosts((hosts) => hosts.at(-1) === id)) return null
  return (
    <>
      <PromptView />
      <ToastView />
    </>
  )
}
