import type { Task } from '@offmarket/shared/api/tasks'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { Button, ButtonRow, QueryView, Screen } from '@/components/ui'
import {
  TaskDetails,
  TaskFilter,
  TaskList,
  TaskSheet,
  toggleDone,
  useTask,
  useTaskList,
} from '@/features/tasks'
import { goBack } from '@/services/navigation'

const OFFLINE = 'Changes to tasks are kept, and sent when you reconnect.'

export function TasksScreen() {
  const list = useTaskList()
  const [editing, setEditing] = useState<Task | 'new'>()
  const add = () => setEditing('new')
  const hasTasks = list.query.items.length > 0
  return (
    <Screen
      tab
      title="Tasks"
      scroll={false}
      offlineMessage={OFFLINE}
      actions={
        <Button
          label="New task"
          icon="plus"
          size="small"
          kind={hasTasks ? 'solid' : 'outline'}
          onPress={add}
        />
      }
      toolbar={(hasTasks || list.listing) && <TaskFilter list={list} />}
    >
      <TaskList list={list} onOpen={setEditing} onAdd={add} />
      {editing && (
        <TaskSheet
          task={editing === 'new' ? undefined : editing}
          listing={list.listing}
          // A task that the filter would hide would seem lost.
          onSaved={({ listingId }) => listingId !== list.listing?.id && list.setListing(null)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  )
}

/** Where a reminder leads. */
export function TaskScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useTask(id)
  const task = query.error ? undefined : query.data
  const [editing, setEditing] = useState(false)
  return (
    <Screen
      title="Task"
      backTo="/tasks"
      offlineMessage={OFFLINE}
      footer={
        task && (
          <ButtonRow>
            <Button
              label="Edit"
              icon="pencil"
              kind="outline"
              className="grow"
              onPress={() => setEditing(true)}
            />
            <Button
              label={task.status === 'done' ? 'Reopen' : 'Mark done'}
              className="grow-[4]"
              onPress={() => toggleDone(task)}
            />
          </ButtonRow>
        )
      }
    >
      <QueryView query={query}>{(task) => <TaskDetails task={task} />}</QueryView>
      {editing && task && (
        <TaskSheet
          task={task}
          onDeleted={() => goBack('/tasks')}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  )
}
