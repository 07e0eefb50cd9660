import type { Task } from '@offmarket/shared/api/tasks'
import { useMemo, useState } from 'react'
import { ListingSheet, type ListingChoice } from '@/components/ListingSheet'
import { Badge, EmptyState, FilterPills, PagedList, Text } from '@/components/ui'
import { groupTasks, type Group } from './groups'
import { useTasks } from './reads'
import { ReminderPermissionNotice } from './ReminderSettings'
import { TaskRow } from './TaskRow'
import { useNow } from './useNow'

export function useTaskList() {
  const [listing, setListing] = useState<ListingChoice | null>(null)
  return { query: useTasks(listing?.id), listing, setListing }
}

interface ListProps {
  list: ReturnType<typeof useTaskList>
}

export function TaskFilter({ list: { query, listing, setListing } }: ListProps) {
  const [choosing, setChoosing] = useState(false)
  const open = query.items.filter(({ status }) => status === 'open')
  const openOn = (id: string) => open.filter(({ listingId }) => listingId === id).length
  return (
    <>
      <FilterPills
        label="Show"
        value={listing !== null}
        options={[
          { value: false, label: 'All tasks' },
          { value: true, label: listing?.title ?? 'By listing', icon: 'house' },
        ]}
        onChange={(byListing) => (byListing ? setChoosing(true) : setListing(null))}
      />
      {choosing && (
        <ListingSheet
          title="Show tasks for"
          noneLabel="Any listing"
          trailing={(id) => <Badge count={openOn(id)} label={`${openOn(id)} open`} />}
          onChoose={(chosen) => {
            setChoosing(false)
            setListing(chosen)
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}

type Row = { group: Group; task: Task } | { group: Group; task?: undefined; count: number }

interface TaskListProps extends ListProps {
  onOpen(task: Task): void
  onAdd(): void
}

export function TaskList({ list: { query, listing }, onOpen, onAdd }: TaskListProps) {
  const now = useNow()
  const { items } = query
  const rows = useMemo(() => {
    const shown = listing ? items.filter(({ listingId }) => listingId === listing.id) : items
    return groupTasks(shown, now).flatMap(({ group, tasks }): Row[] => [
      { group, count: tasks.length },
      ...tasks.map((task) => ({ group, task })),
    ])
  }, [items, listing, now])
  const hasReminder = items.some(
    ({ status, remindAt }) => status === 'open' && remindAt && Date.parse(remindAt) > now,
  )

  return (
    <PagedList<Row>
      query={query}
      items={rows}
      keyOf={({ task, group }) => task?.id ?? group}
      getItemType={({ task }) => task?.status ?? 'heading'}
      header={hasReminder && <ReminderPermissionNotice />}
      empty={
        <EmptyState
          icon="listChecks"
          title={listing ? 'No tasks for this listing' : 'No tasks yet'}
          message="Keep track of inspections, call-backs and closing dates, with a reminder for each."
          action={{ label: 'Add a task', icon: 'plus', onPress: onAdd }}
        />
      }
      renderItem={(row) =>
        row.task ? (
          // The list reuses rows, and no row may inherit another's swipe.
          <TaskRow
            key={`${row.task.id} ${row.task.status}`}
            task={row.task}
            group={row.group}
            onOpen={onOpen}
          />
        ) : (
          <Text
            variant="label"
            heading={2}
            tone={row.group === 'Overdue' ? 'bad' : 'muted'}
            className="pt-2"
          >
            {/* Finished tasks load page by page, so their number is not known. */}
            {row.group === 'Done' ? row.group : `${row.group} · ${row.count}`}
          </Text>
        )
      }
    />
  )
}
