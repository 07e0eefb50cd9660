import { Keyboard } from 'react-native'
import { create } from 'zustand'
import type { Action } from '../Section'

export interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}

export interface MenuItem extends Action {
  description?: string
  danger?: boolean
  disabled?: boolean
}

export interface Menu {
  title: string
  items: MenuItem[]
}

type Prompt = ({ question: Question } | { menu: Menu }) & { settle?: (confirmed: boolean) => void }

export const usePrompt = create<Prompt | null>(() => null)

export function closePrompt(confirmed = false) {
  const prompt = usePrompt.getState()
  usePrompt.setState(null, true)
  prompt?.settle?.(confirmed)
}

function open(prompt: Prompt) {
  closePrompt()
  Keyboard.dismiss()
  usePrompt.setState(prompt, true)
}

/** Resolves to false when cancelled or dismissed. */
export const confirm = (question: Question) =>
  new Promise<boolean>((settle) => open({ question, settle }))

/** Items that are false or null are left out, so that a caller can write `canEdit && {...}`. */
export const showMenu = (title: string, items: (MenuItem | false | null | undefined)[]) =>
  open({ menu: { title, items: items.filter((item) => !!item) } })

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  })
