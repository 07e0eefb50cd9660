import { isSpent, type Edit } from '@offmarket/shared/listings/edits'
import { useShallow } from 'zustand/react/shallow'
import { createAccountStore } from '@/services/storage'

interface Edits {
  /** By listing id, oldest first. */
  edits: Record<string, Edit>
}

export const useEdits = createAccountStore<Edits>(() => ({ edits: {} }), {
  name: 'listing-edits',
  version: 1,
})

export const readEdit = (id: string): Edit | undefined => useEdits.getState().edits[id]

export const hasEdit = (id: string) => readEdit(id) !== undefined

export const useEdit = (id: string): Edit | undefined => useEdits(({ edits }) => edits[id])

export function discardEdit(id: string) {
  const edits = { ...useEdits.getState().edits }
  delete edits[id]
  useEdits.setState({ edits })
}

export function keepEdit(edit: Edit) {
  if (isSpent(edit)) discardEdit(edit.id)
  else useEdits.setState(({ edits }) => ({ edits: { ...edits, [edit.id]: edit } }))
}

export function updateEdit(id: string, change: (edit: Edit) => Edit) {
  const edit = readEdit(id)
  if (edit) keepEdit(change(edit))
}

const isStranded = ({ isNew, problem }: Edit) =>
  isNew || (problem?.kind === 'closed' && problem.reason === 'deleted')

/** Work that no list from the server can show, newest first. */
export const useStrandedIds = () =>
  useEdits(
    useShallow(({ edits }) =>
      Object.values(edits)
        .filter(isStranded)
        .map(({ id }) => id)
        .reverse(),
    ),
  )
