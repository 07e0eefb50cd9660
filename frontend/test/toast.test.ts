import { toast, useCurrentToast } from '@/services/toast'

const shown = () => useCurrentToast.getState()?.message
const remind = () => toast.info('Reminder: Lock up', undefined, () => true)

afterEach(() => toast.dismissAll())

it('shows a reminder again after the toasts that covered it, and no other toast', () => {
  remind()
  toast.error('The server did not answer.')
  toast.success('Saved')
  expect(shown()).toBe('Saved')
  toast.dismiss()
  expect(shown()).toBe('Reminder: Lock up')
  toast.dismiss()
  expect(shown()).toBeUndefined()
})

it('leaves no covered reminder behind when all are dismissed', () => {
  remind()
  toast.error('The server did not answer.')
  toast.dismissAll()
  expect(shown()).toBeUndefined()
})
