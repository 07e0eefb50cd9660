import { LIVE_STATUSES, type ListingStatus } from '../vocabulary'

export type ListingAction =
  'publish' | 'mark_under_contract' | 'reactivate' | 'mark_sold' | 'withdraw' | 'relist'

export interface Transition {
  action: ListingAction
  to: ListingStatus
}

interface State {
  /** The likeliest next step comes first. */
  transitions: readonly Transition[]
  editable: boolean
  deletable: boolean
}

const WITHDRAW = { action: 'withdraw', to: 'withdrawn' } as const

/** The server enforces this table, and screens derive their actions from it. */
export const LISTING_STATES: Record<ListingStatus, State> = {
  draft: {
    transitions: [{ action: 'publish', to: 'active' }, WITHDRAW],
    editable: true,
    deletable: true,
  },
  active: {
    transitions: [{ action: 'mark_under_contract', to: 'under_contract' }, WITHDRAW],
    editable: true,
    deletable: false,
  },
  under_contract: {
    transitions: [
      { action: 'mark_sold', to: 'sold' },
      { action: 'reactivate', to: 'active' },
      WITHDRAW,
    ],
    editable: true,
    deletable: false,
  },
  sold: { transitions: [], editable: false, deletable: false },
  withdrawn: { transitions: [{ action: 'relist', to: 'draft' }], editable: true, deletable: true },
}

export const actionBetween = (from: ListingStatus, to: ListingStatus): ListingAction | undefined =>
  LISTING_STATES[from].transitions.find((transition) => transition.to === to)?.action

export const isLive = (status: ListingStatus): boolean =>
  LIVE_STATUSES.some((live) => live === status)

export const whyNotDeletable = (status: ListingStatus): string =>
  status === 'sold'
    ? 'A sold listing stays as the record of the deal.'
    : 'Withdraw this listing before deleting it.'
