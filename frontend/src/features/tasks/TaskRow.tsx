import type { Task } from '@offmarket/shared/api/tasks'
import { memo, useState } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { FieldError, Icon, Text, type IconName } from '@/components/ui'
import { formatDateTime } from '@/services/format'
import { useOnline } from '@/services/network'
import { cn, type Tone } from '@/theme'
import { toggleDone } from './actions'
import { useChange } from './changes'
import type { Group } from './groups'

const SWIPE_TO_COMPLETE_PX = 88

function Fact({ icon, text, tone = 'muted' }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  )
}

/** Online, a change is saved too soon for a word about it to be read. */
export function SaveState({ id }: { id: string }) {
  const change = useChange(id)
  const online = useOnline()
  if (change?.refusal) return <FieldError message={`Not saved. ${change.refusal}`} />
  if (!change || (online && !change.delayed)) return null
  return <Fact icon="cloudOff" tone="caution" text="Only on this device so far" />
}

const underSwipe = (side: 'justify-start' | 'justify-end') =>
  function UnderSwipe() {
    return (
      <View
        aria-hidden
        className={cn('flex-1 flex-row items-center rounded-card bg-good/20 px-6', side)}
      >
        <Icon name="check" tone="good" size={24} />
      </View>
    )
  }
const UNDER_LEFT = underSwipe('justify-start')
const UNDER_RIGHT = underSwipe('justify-end')

interface TaskRowProps {
  task: Task
  group: Group
  onOpen(task: Task): void
}

export const TaskRow = memo(function TaskRow({ task, group, onOpen }: TaskRowProps) {
  const { id, title, dueAt, remindAt, listingTitle, completedAt } = task
  const done = group === 'Done'
  const due = dueAt && !done && formatDateTime(dueAt)
  // A browser follows a swipe that was given up with a click on whatever is under the pointer.
  const [swiping, setSwiping] = useState(false)
  const card = (
    <View className="flex-row rounded-card border border-outline bg-card">
      <Pressable
        role="checkbox"
        aria-label={`Done: ${title}`}
        aria-checked={done}
        onPress={() => !swiping && toggleDone(task)}
        className="w-[52px] items-center pt-3.5 active:opacity-60"
      >
        <Icon name={done ? 'circleCheck' : 'circle'} tone={done ? 'good' : 'muted'} size={24} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={title}
        accessibilityHint={[group, due, listingTitle].filter(Boolean).join('. ')}
        onPress={() => !swiping && onOpen(task)}
        className="min-h-[52px] flex-1 justify-center gap-1 py-3.5 pr-4 active:opacity-60"
      >
        <Text
          variant="subtitle"
          tone={done ? 'muted' : 'heading'}
          numberOfLines={3}
          className={cn(done && 'line-through')}
        >
          {title}
        </Text>
        {due ? <Fact icon="clock" tone={group === 'Overdue' ? 'bad' : 'muted'} text={due} /> : null}
        {remindAt && !done ? <Fact icon="bell" text={formatDateTime(remindAt)} /> : null}
        {completedAt ? <Fact icon="check" text={formatDateTime(completedAt)} /> : null}
        {listingTitle ? <Fact icon="house" text={listingTitle} /> : null}
        <SaveState id={id} />
      </Pressable>
    </View>
  )
  if (done) return card
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      leftThreshold={SWIPE_TO_COMPLETE_PX}
      rightThreshold={SWIPE_TO_COMPLETE_PX}
      renderLeftActions={UNDER_LEFT}
      renderRightActions={UNDER_RIGHT}
      onSwipeableWillOpen={() => toggleDone(task)}
    >
      {card}
    </Swipeable>
  )
})
