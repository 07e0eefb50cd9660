import { taskInput, type Task, type TaskInput } from '@offmarket/shared/api/tasks'
import { useState } from 'react'
import { Controller } from 'react-hook-form'
import { Pressable } from 'react-native'
import { choiceOf, ListingSheet, type ListingChoice } from '@/components/ListingSheet'
import {
  Button,
  DateTimeField,
  Field,
  FIELD_BOX,
  FormField,
  Icon,
  Sheet,
  Text,
  useZodForm,
} from '@/components/ui'
import { newId } from '@/services/ids'
import { currentAccountId } from '@/services/session'
import { cn } from '@/theme'
import { removeTask } from './actions'
import { askForReminders, useReminderSetting } from './reminders'
import { submitChange } from './sync'

interface ListingFieldProps {
  value: ListingChoice | null
  onChange(listing: ListingChoice | null): void
}

function ListingField({ value, onChange }: ListingFieldProps) {
  const [choosing, setChoosing] = useState(false)
  const name = value?.title ?? 'No listing'
  return (
    <Field label="Listing">
      <Pressable
        role="button"
        aria-label={`Listing: ${name}`}
        onPress={() => setChoosing(true)}
        className={cn(FIELD_BOX, 'gap-2 px-3 active:opacity-60')}
      >
        <Text tone={value ? 'heading' : 'muted'} numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Icon name="chevronDown" size={18} />
      </Pressable>
      {choosing && (
        <ListingSheet
          title="Choose a listing"
          noneLabel="No listing"
          onChoose={(listing) => {
            setChoosing(false)
            onChange(listing)
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  )
}

const blankTask = () => ({
  id: newId(),
  sellerId: currentAccountId() ?? '',
  completedAt: null,
  createdAt: new Date().toISOString(),
})

const hasPassed = (time: string) => Date.parse(time) <= Date.now()

interface TaskSheetProps {
  /** Absent to add one. */
  task?: Task
  /** What a new task starts with. */
  listing?: ListingChoice | null
  onSaved?(task: Task): void
  onDeleted?(): void
  onClose(): void
}

export function TaskSheet({ task, listing = null, onSaved, onDeleted, onClose }: TaskSheetProps) {
  const [base] = useState(() => task ?? blankTask())
  const first = task
    ? task.listingId
      ? choiceOf(task.listingId, task.listingTitle)
      : null
    : listing
  const [chosen, setChosen] = useState(first)
  const { enabled } = useReminderSetting()
  const form = useZodForm(taskInput, {
    title: task?.title ?? '',
    notes: task?.notes ?? '',
    dueAt: task?.dueAt ?? null,
    remindAt: task?.remindAt ?? null,
    status: task?.status ?? 'open',
  })

  function save({ notes, ...input }: TaskInput) {
    const { remindAt } = input
    if (remindAt && remindAt !== task?.remindAt && hasPassed(remindAt)) {
      return form.setError('remindAt', { message: 'This time has passed. Choose a later one.' })
    }
    const saved = {
      ...base,
      ...input,
      notes: notes || null,
      listingId: chosen?.id ?? null,
      listingTitle: chosen?.title ?? null,
    }
    submitChange({ task: saved })
    onSaved?.(saved)
    onClose()
    if (enabled && remindAt && !hasPassed(remindAt)) void askForReminders()
  }

  function remove(task: Task) {
    onClose()
    removeTask(task)
    onDeleted?.()
  }

  const timeField = (name: 'dueAt' | 'remindAt', label: string, hint?: string) => (
    <Controller
      control={form.control}
      name={name}
      rules={{ deps: 'remindAt' }}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <DateTimeField {...{ label, hint, value, onChange }} error={error?.message} />
      )}
    />
  )

  return (
    <Sheet
      title={task ? 'Edit task' : 'New task'}
      dirty={form.formState.isDirty || chosen?.id !== first?.id}
      onClose={onClose}
      footer={<Button label="Save task" onPress={form.handleSubmit(save)} />}
    >
      <FormField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!task}
      />
      <ListingField value={chosen} onChange={setChosen} />
      {timeField('dueAt', 'Due date')}
      {timeField('remindAt', 'Reminder', enabled ? undefined : 'Reminders are off in Settings.')}
      <FormField control={form.control} name="notes" label="Notes" multiline />
      {task && (
        <Button kind="danger" size="small" label="Delete task" onPress={() => remove(task)} />
      )}
    </Sheet>
  )
}
