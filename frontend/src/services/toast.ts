import { ApiError } from '@offmarket/shared/api/errors'
import { create } from 'zustand'

export interface Toast {
  tone: 'good' | 'accent' | 'bad'
  message: string
  action?: { label: string; onPress: () => void }
  /** Shows again after any toast that takes its place. */
  returns?: boolean
  beneath?: Toast
}

export const useCurrentToast = create<Toast | null>(() => null)

const show =
  (tone: Toast['tone'], { returns }: Pick<Toast, 'returns'> = {}) =>
  (message: string, action?: Toast['action']) => {
    const current = useCurrentToast.getState()
    const beneath = current?.returns ? current : current?.beneath
    useCurrentToast.setState({ tone, message, action, returns, beneath }, true)
  }

export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : 'Something went wrong. Try again.'

export const toast = {
  success: show('good'),
  info: show('accent'),
  error: show('bad'),
  reminder: show('accent', { returns: true }),
  /** Says why a call failed, and offers Retry when the same call could succeed. */
  failure(error: unknown, retry?: () => void) {
    // An ended sign-in is explained on the Welcome screen.
    if (error instanceof ApiError && error.code === 'signed_out') return
    const worthRetrying = retry && (!(error instanceof ApiError) || error.retryable)
    toast.error(messageOf(error), worthRetrying ? { label: 'Retry', onPress: retry } : undefined)
  },
  dismiss: () => useCurrentToast.setState((current) => current?.beneath ?? null, true),
  dismissAll: () => useCurrentToast.setState(null, true),
}
