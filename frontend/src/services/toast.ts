import { ApiError } from '@offmarket/shared/api/errors'
import { create } from 'zustand'

export interface Toast {
  tone: 'good' | 'accent' | 'bad'
  message: string
  action?: { label: string; onPress: () => void }
  /** While this holds, it shows again after any toast that takes its place. */
  isWanted?: () => boolean
  beneath?: Toast
}

export const useCurrentToast = create<Toast | null>(() => null)

const firstWanted = (top?: Toast | null): Toast | undefined =>
  top ? (top.isWanted?.() ? top : firstWanted(top.beneath)) : undefined

const show =
  (tone: Toast['tone']) =>
  (message: string, action?: Toast['action'], isWanted?: Toast['isWanted']) => {
    const beneath = firstWanted(useCurrentToast.getState())
    useCurrentToast.setState({ tone, message, action, isWanted, beneath }, true)
  }

export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : 'Something went wrong. Try again.'

export const toast = {
  success: show('good'),
  info: show('accent'),
  error: show('bad'),
  /** Says why a call failed, and offers Retry when the same call could succeed. */
  failure(error: unknown, retry?: () => void) {
    // An ended sign-in is explained on the Welcome screen.
    if (error instanceof ApiError && error.code === 'signed_out') return
    const worthRetrying = retry && (!(error instanceof ApiError) || error.retryable)
    toast.error(messageOf(error), worthRetrying ? { label: 'Retry', onPress: retry } : undefined)
  },
  dismiss: () => useCurrentToast.setState((current) => firstWanted(current?.beneath) ?? null, true),
  dismissAll: () => useCurrentToast.setState(null, true),
}
