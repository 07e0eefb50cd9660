import type { Invite, InviteState } from '@offmarket/shared/api/invites'
import { formatDateTime } from '@/services/format'
import type { Tone } from '@/theme'

export const STATE_CHIPS: Record<InviteState, { label: string; tone: Tone }> = {
  live: { label: 'Live', tone: 'good' },
  full: { label: 'Full', tone: 'caution' },
  sold: { label: 'Sold', tone: 'accent' },
  expired: { label: 'Expired', tone: 'muted' },
  revoked: { label: 'Revoked', tone: 'bad' },
}

export const joinedInWords = ({ joinedCount, maxJoins }: Invite) =>
  `${joinedCount.toLocaleString('en-US')}${maxJoins ? ` of ${maxJoins.toLocaleString('en-US')}` : ''} joined`

/** The options that are set, each as a short sentence. */
export function guardsOf({
  personal,
  email,
  needsApproval,
  maxJoins,
  expiresAt,
  state,
}: Invite): string[] {
  return [
    personal && `Personal, for ${email ?? 'one investor'}. Anyone else must ask you.`,
    needsApproval && 'You approve each person.',
    maxJoins && `At most ${maxJoins.toLocaleString('en-US')} can join.`,
    expiresAt && `${state === 'expired' ? 'Expired' : 'Expires'} ${formatDateTime(expiresAt)}.`,
  ].filter((guard) => typeof guard === 'string')
}
