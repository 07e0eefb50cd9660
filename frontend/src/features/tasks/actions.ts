import type { Task } from '@offmarket/shared/api/tasks'
import { haptics } from '@/services/haptics'
import { toast } from '@/services/toast'
import { submitChange } from './sync'

const undoTo = (task: Task) => ({ label: 'Undo', onPress: () => submitChange({ task }) })

export function toggleDone(task: Task) {
  if (task.status === 'done') {
    haptics.tap()
    submitChange({ task: { ...task, status: 'open', completedAt: null } })
    toast.info('Task reopened', undoTo(task))
  } else {
    haptics.success()
    submitChange({ task: { ...task, status: 'done', completedAt: new Date().toISOString() } })
    toast.success('Task completed', undoTo(task))
  }
}

export function removeTask(task: Task) {
  submitChange({ task, deleted: true })
  toast.info('Task deleted', undoTo(task))
}
