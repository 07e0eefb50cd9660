/** A listing's changes that the server does not have yet, and the rules for merging them. */
import type { Listing } from '../api/listings'
import type { ListingFields } from './fields'
import {
  FORM_FIELDS,
  readableFields,
  shownFields,
  tidyText,
  valuesOf,
  type FormField,
  type FormValues,
} from './form'
import { isLive } from './states'

export interface Edit {
  id: string
  /** The server has never confirmed this listing. */
  isNew: boolean
  /** What each field held when the seller began to change it. */
  base: FormValues
  typed: Partial<FormValues>
  /** What Save released. Only this goes to a live listing. */
  saved: Partial<FormValues>
  /** Sent without an answer. Finding one of these on the server is no conflict. */
  sent: Partial<Record<FormField, string[]>>
  problem:
    | { kind: 'conflict'; theirs: Partial<FormValues> }
    | { kind: 'closed'; reason: 'sold' | 'deleted' }
    | { kind: 'refused'; message: string }
    | null
}

export type Side = 'mine' | 'theirs'

export const fieldsOf = (values: Partial<Record<FormField, unknown>>): FormField[] =>
  FORM_FIELDS.filter((name) => values[name] !== undefined)

function without<Value>(values: Partial<Record<FormField, Value>>, dropped: FormField[]) {
  const kept = { ...values }
  for (const name of dropped) delete kept[name]
  return kept
}

const forget = (edit: Edit, fields: FormField[]): Edit => ({
  ...edit,
  typed: without(edit.typed, fields),
  saved: without(edit.saved, fields),
  sent: without(edit.sent, fields),
})

export const startEdit = (id: string, base: FormValues, isNew: boolean): Edit => ({
  id,
  isNew,
  base,
  typed: {},
  saved: {},
  sent: {},
  problem: null,
})

export const isSpent = (edit: Edit): boolean => !edit.isNew && fieldsOf(edit.typed).length === 0

const tidyAt = (values: Partial<FormValues>, name: FormField) => {
  const value = values[name]
  return value === undefined ? undefined : tidyText(name, value)
}

/** Typed since the last Save. */
export const unsavedFields = (edit: Edit): FormField[] =>
  fieldsOf(edit.typed).filter(
    (name) => tidyAt(edit.typed, name) !== (tidyAt(edit.saved, name) ?? edit.base[name]),
  )

/** Typed, but in a form that cannot be stored, such as a price of `12.500`. */
export function unreadableFields(edit: Edit): FormField[] {
  const readable = readableFields(edit.typed)
  return fieldsOf(edit.typed).filter((name) => !(name in readable))
}

/** `shown` is the server's copy as the seller has it in front of them. */
export function withTyping(edit: Edit, shown: FormValues, name: FormField, text: string): Edit {
  const next: Edit = {
    ...edit,
    base: { ...edit.base, ...without(shown, fieldsOf(edit.typed)) },
    typed: { ...edit.typed, [name]: text },
    problem: edit.problem?.kind === 'refused' ? null : edit.problem,
  }
  const isUndone = tidyText(name, text) === next.base[name] && !next.sent[name]
  return isUndone && next.saved[name] === undefined ? forget(next, [name]) : next
}

export const withSave = (edit: Edit): Edit => ({ ...edit, saved: edit.typed })

export const withoutUnsaved = (edit: Edit): Edit => ({ ...edit, typed: edit.saved })

export const withoutUnreadable = (edit: Edit): Edit => ({
  ...edit,
  typed: { ...edit.saved, ...without(edit.typed, unreadableFields(edit)) },
})

/** Once a listing is no longer live its typing goes by itself, and so outdates an earlier Save. */
const withoutOutdatedSave = (edit: Edit): Edit => ({
  ...edit,
  saved: without(edit.saved, fieldsOf(readableFields(edit.typed))),
})

export function withSending(edit: Edit, values: Partial<FormValues>): Edit {
  const sent = { ...edit.sent }
  for (const name of fieldsOf(values)) {
    sent[name] = [...new Set([...(sent[name] ?? []), tidyAt(values, name) ?? ''])]
  }
  return { ...edit, sent }
}

/**
 * Compares an edit with the server's copy, field by field. What the server has is forgotten, and
 * what only one side changed merges. A field that both changed differently is a conflict.
 */
export function reconcile(before: Edit, listing: Listing): Edit {
  const edit = isLive(listing.status) ? before : withoutOutdatedSave(before)
  const stored = valuesOf(listing)
  const isMine = (name: FormField) => edit.sent[name]?.includes(stored[name]) ?? false
  const settled = fieldsOf(edit.typed).filter((name) =>
    [tidyAt(edit.typed, name), tidyAt(edit.saved, name) ?? stored[name]].every(
      (value) => value === stored[name],
    ),
  )
  const open = forget(edit, settled)
  const clashing = fieldsOf(open.typed).filter(
    (name) =>
      stored[name] !== edit.base[name] &&
      !isMine(name) &&
      stored[name] !== tidyAt(edit.typed, name),
  )
  const arrived = fieldsOf(open.saved).filter((name) => tidyAt(open.saved, name) === stored[name])
  const theirs = Object.fromEntries(clashing.map((name) => [name, stored[name]]))
  return {
    ...open,
    isNew: false,
    base: { ...edit.base, ...without(stored, clashing) },
    saved: without(open.saved, arrived),
    problem: clashing.length > 0 ? { kind: 'conflict', theirs } : null,
  }
}

/** A choice covers only the value that the seller was shown: a still later one conflicts again. */
export function withChoices(edit: Edit, choices: Partial<Record<FormField, Side>>): Edit {
  if (edit.problem?.kind !== 'conflict') return edit
  const conceded = fieldsOf(choices).filter((name) => choices[name] === 'theirs')
  const undecided = without(edit.problem.theirs, fieldsOf(choices))
  return {
    ...forget(edit, conceded),
    base: { ...edit.base, ...without(edit.problem.theirs, fieldsOf(undecided)) },
    problem: fieldsOf(undecided).length > 0 ? { kind: 'conflict', theirs: undecided } : null,
  }
}

export const asNewDraft = (edit: Edit, id: string): Edit => ({
  ...startEdit(id, edit.base, true),
  typed: edit.typed,
})

/** What to show outside the editor. A live listing shows none of its unsaved typing. */
export function fieldsWithEdit(listing?: Listing, edit?: Edit): ListingFields | undefined {
  if (!listing) return edit && shownFields({ ...edit.base, ...edit.typed })
  if (!edit || edit.problem) return listing
  return { ...listing, ...readableFields(isLive(listing.status) ? edit.saved : edit.typed) }
}
