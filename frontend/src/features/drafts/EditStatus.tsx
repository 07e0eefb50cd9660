import {
  asNewDraft,
  fieldsOf,
  unreadableFields,
  unsavedFields,
  withoutUnreadable,
  withoutUnsaved,
  type Edit,
} from '@offmarket/shared/listings/edits'
import { useState } from 'react'
import { Chip, confirm, Notice } from '@/components/ui'
import { countOf } from '@/services/format'
import { newId } from '@/services/ids'
import { ConflictSheet } from './ConflictSheet'
import { discardEdit, keepEdit, updateEdit } from './store'
import { syncSoon } from './sync'

const STATES = {
  conflict: { label: 'Changed on two devices', tone: 'bad' },
  closed: { label: 'Changes not saved', tone: 'bad' },
  refused: { label: 'Changes not saved', tone: 'bad' },
  unsaved: { label: 'Unsaved changes', tone: 'caution' },
  faulty: { label: 'A field needs fixing', tone: 'caution' },
  waiting: { label: 'Saved on this device', tone: 'muted' },
} as const

function stateOf(edit: Edit, live: boolean): keyof typeof STATES {
  if (edit.problem) return edit.problem.kind
  if (live && unsavedFields(edit).length > 0) return 'unsaved'
  return unreadableFields(edit).length > 0 ? 'faulty' : 'waiting'
}

interface EditProps {
  edit: Edit | undefined
  live: boolean
}

export const editSummary = ({ edit, live }: EditProps) => edit && STATES[stateOf(edit, live)].label

export const EditChip = ({ edit, live }: EditProps) =>
  edit && <Chip {...STATES[stateOf(edit, live)]} />

interface EditNoticeProps extends EditProps {
  /** Leads to the editor. Left out in the editor itself, whose header says the same. */
  onReview?: () => void
  onNewDraft(id: string): void
  onDiscarded?: () => void
}

const confirmLoss = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'They are only on this device, and cannot be brought back.',
    confirmLabel: 'Discard',
    danger: true,
  })

async function discardUnreadable(id: string) {
  const sure = await confirm({
    title: 'Discard what needs fixing?',
    message: 'It goes back to its last saved value. Your other changes are kept.',
    confirmLabel: 'Discard',
    danger: true,
  })
  if (!sure) return
  updateEdit(id, withoutUnreadable)
  syncSoon(id)
}

/** Says what stands between this device's changes and the server, with the ways on. */
export function EditNotice({ edit, live, onReview, onNewDraft, onDiscarded }: EditNoticeProps) {
  const [comparing, setComparing] = useState(false)
  if (!edit) return null
  const { id, problem } = edit
  const review = onReview ? [{ label: 'Review changes', onPress: onReview }] : []

  const discard = {
    label: 'Discard changes',
    async onPress() {
      if (!(await confirmLoss())) return
      if (!problem) return updateEdit(id, withoutUnsaved)
      discardEdit(id)
      onDiscarded?.()
    },
  }

  if (problem?.kind === 'conflict') {
    return (
      <>
        <Notice
          tone="caution"
          title="Also changed on another device"
          message={`The two differ in ${countOf(fieldsOf(problem.theirs).length, 'field')}. Nothing is overwritten until you choose.`}
          actions={[{ label: 'Compare and choose', onPress: () => setComparing(true) }]}
        />
        {comparing && (
          <ConflictSheet edit={edit} theirs={problem.theirs} onClose={() => setComparing(false)} />
        )}
      </>
    )
  }

  if (problem?.kind === 'closed') {
    const keepAsDraft = () => {
      const draft = asNewDraft(edit, newId())
      keepEdit(draft)
      discardEdit(id)
      onNewDraft(draft.id)
      syncSoon(draft.id)
    }
    return (
      <Notice
        tone="caution"
        title={`This listing was ${problem.reason}`}
        message="It can no longer take your changes. They are safe on this device, and can become a new draft."
        actions={[{ label: 'Keep as a new draft', onPress: keepAsDraft }, discard]}
      />
    )
  }

  if (problem)
    return (
      <Notice
        tone="bad"
        title="Changes not saved"
        message={problem.message}
        actions={[...review, discard]}
      />
    )
  if (!onReview) return null

  const state = stateOf(edit, live)
  if (state === 'waiting')
    return (
      <Notice tone="muted" message="Your changes are on this device and will sync by themselves." />
    )
  return (
    <Notice
      tone="caution"
      title={STATES[state].label}
      message={
        live ? 'Investors see the saved version until you save.' : 'The rest of the draft is saved.'
      }
      actions={[
        ...review,
        live ? discard : { label: 'Discard that field', onPress: () => discardUnreadable(id) },
      ]}
    />
  )
}
