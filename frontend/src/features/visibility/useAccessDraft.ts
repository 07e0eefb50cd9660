import type { AccessChange, ListingAccess, Selection } from '@offmarket/shared/api/audience'
import { useState } from 'react'

const comparable = (selection: Selection | null) =>
  selection && [...selection.investorIds, ...selection.listIds].sort().join()

/** Only what differs is sent, so that a change made on another device meanwhile survives. */
function differing(edits: AccessChange, saved: ListingAccess): AccessChange {
  const same = {
    visibility: edits.visibility === saved.visibility,
    address: edits.address === saved.address,
    watermark: edits.watermark === saved.watermark,
    only: edits.only !== undefined && comparable(edits.only) === comparable(saved.only),
    except: edits.except && comparable(edits.except) === comparable(saved.except),
    documents: edits.documents?.length === 0,
  }
  return Object.fromEntries(
    Object.entries(edits).filter(([name]) => !same[name as keyof AccessChange]),
  )
}

/** The settings as the seller has them on screen, none of them saved yet. */
export function useAccessDraft(saved: ListingAccess) {
  const [edits, setEdits] = useState<AccessChange>({})
  const [pickedNames, setPickedNames] = useState<ListingAccess['names']>({})
  const change = differing(edits, saved)
  return {
    saved,
    change,
    dirty: Object.keys(change).length > 0,
    shown: { ...saved, ...change, names: { ...pickedNames, ...saved.names } },
    edit(patch: AccessChange, names: ListingAccess['names'] = {}) {
      setEdits((earlier) => ({ ...earlier, ...patch }))
      setPickedNames((earlier) => ({ ...earlier, ...names }))
    },
    reset: () => setEdits({}),
  }
}

export type AccessDraft = ReturnType<typeof useAccessDraft>
