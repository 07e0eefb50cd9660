import type { InviteState } from '../api/invites'
import type { ArrivalState } from '../api/landing'
import type { ListingStatus, Visibility } from '../vocabulary'

interface LinkFacts {
  revokedAt: string | null
  expiresAt: string | null
  maxJoins: number | null
  joinedCount: number
  /** Null for a link to the profile. */
  listingStatus: ListingStatus | null
}

export function stateOfLink(link: LinkFacts, now: Date): InviteState {
  if (link.revokedAt) return 'revoked'
  if (hasExpired(link, now)) return 'expired'
  if (link.listingStatus === 'sold') return 'sold'
  return link.maxJoins !== null && link.joinedCount >= link.maxJoins ? 'full' : 'live'
}

export const isDead = (state: InviteState | ArrivalState): state is 'expired' | 'revoked' =>
  state === 'expired' || state === 'revoked'

/** A link to a private or link-only listing is for that listing alone. Null is the profile. */
export const makesFollowers = (visibility: Visibility | null) =>
  visibility === null || visibility === 'followers'

export const JOIN_STATES = [
  'waiting_verification',
  'visited',
  'opened',
  'waiting_approval',
  'joined',
  'declined',
] as const
export type JoinState = (typeof JOIN_STATES)[number]

/** All that decides what one link does for one investor. */
export interface Visitor {
  linkState: InviteState
  makesFollowers: boolean
  needsApproval: boolean
  someoneElses: boolean
  verified: boolean
  blocked: boolean
  following: boolean
  removed: boolean
  joinState: JoinState | null
  /** Already in the link's joined count, so that its cap does not stop them. */
  counted: boolean
}

/** Where they stand before they do anything. `may_follow` means that nothing is in the way. */
export function standingOf(visitor: Visitor): ArrivalState {
  const { linkState, joinState } = visitor
  if (isDead(linkState)) return linkState
  if (visitor.blocked) return 'revoked'
  if (!visitor.verified) return 'waiting_verification'
  if (joinState === 'joined' && (visitor.following || !visitor.makesFollowers)) return 'joined'
  if (linkState === 'sold') return 'closed'
  if (joinState === 'waiting_approval' || joinState === 'declined') return joinState
  if (linkState === 'full' && !visitor.counted) return 'full'
  if (visitor.someoneElses) return 'someone_elses'
  return visitor.needsApproval || visitor.removed ? 'may_ask' : 'may_follow'
}

/** What to record when they open the link or press its button, or null for nothing new. */
export function nextJoinState(visitor: Visitor, action: 'open' | 'join'): JoinState | null {
  const pressed = action === 'join'
  const meansToJoin = pressed || !visitor.makesFollowers
  const looking = (state: JoinState) =>
    visitor.joinState === 'joined' || visitor.joinState === state ? null : state

  switch (standingOf(visitor)) {
    case 'waiting_verification':
      return visitor.joinState === null ? 'waiting_verification' : null
    case 'may_follow':
      return meansToJoin ? 'joined' : looking('opened')
    case 'may_ask':
      return meansToJoin ? 'waiting_approval' : looking('visited')
    case 'someone_elses':
      return pressed ? 'waiting_approval' : looking('visited')
    case 'full':
    case 'closed':
      return visitor.joinState === 'declined' ? null : looking('visited')
    case 'expired':
    case 'revoked':
      // Their wait is over, though the link died during it.
      return visitor.verified && visitor.joinState === 'waiting_verification' ? 'visited' : null
    default:
      return null
  }
}

export function hasExpired({ expiresAt }: { expiresAt?: string | null }, now: Date): boolean {
  return expiresAt != null && new Date(expiresAt) <= now
}
