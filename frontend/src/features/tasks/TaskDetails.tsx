import type { Task } from '@offmarket/shared/api/tasks'
import { router } from 'expo-router'
import { View } from 'react-native'
import { choiceOf } from '@/components/ListingSheet'
import { Chip, ListRow, RowGroup, Section, Text } from '@/components/ui'
import { formatDateTime } from '@/services/format'
import { groupOf } from './groups'
import { SaveState } from './TaskRow'
import { useNow } from './useNow'

const TONES = { Overdue: 'bad', Today: 'accent', Upcoming: 'muted', Done: 'good' } as const

const timeOrNone = (time: string | null) => (time ? formatDateTime(time) : 'None')

export function TaskDetails({ task }: { task: Task }) {
  const { id, title, notes, dueAt, remindAt, listingId, listingTitle } = task
  const group = groupOf(task, useNow())
  return (
    <>
      <View className="items-start gap-2">
        <Chip label={group} tone={TONES[group]} />
        <Text variant="title" heading={2} className="max-w-full">
          {title}
        </Text>
      </View>
      <SaveState id={id} />
      <RowGroup>
        <ListRow icon="clock" title="Due date" subtitle={timeOrNone(dueAt)} />
        <ListRow icon="bell" title="Reminder" subtitle={timeOrNone(remindAt)} />
        {listingId ? (
          <ListRow
            icon="house"
            title="Listing"
            subtitle={choiceOf(listingId, listingTitle).title}
            onPress={() => router.push(`/listing/${listingId}`)}
          />
        ) : null}
      </RowGroup>
      {notes ? (
        <Section title="Notes">
          <Text selectable>{notes}</Text>
        </Section>
      ) : null}
    </>
  )
}
