import { router } from 'expo-router'
import { useState } from 'react'
import { choiceOf } from '@/components/ListingSheet'
import { ListRow } from '@/components/ui'
import { toast } from '@/services/toast'
import { TaskSheet } from './TaskSheet'

export function AddTaskRow({ listing }: { listing: { id: string; title: string } }) {
  const [adding, setAdding] = useState(false)
  return (
    <>
      <ListRow
        icon="listChecks"
        title="Add task"
        subtitle="A due date and a reminder for this listing"
        onPress={() => setAdding(true)}
      />
      {adding && (
        <TaskSheet
          listing={choiceOf(listing.id, listing.title)}
          onSaved={({ id }) =>
            toast.success('Task added', {
              label: 'View',
              onPress: () => router.push(`/task/${id}`),
            })
          }
          onClose={() => setAdding(false)}
        />
      )}
    </>
  )
}
