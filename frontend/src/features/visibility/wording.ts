import type { AudienceReason, Crowd, HiddenReason } from '@offmarket/shared/api/audience'
import { formatCount } from '@offmarket/shared/money'
import {
  VISIBILITIES,
  VISIBILITY_WORDS,
  type FileAudience,
  type ListingStatus,
  type Visibility,
} from '@offmarket/shared/vocabulary'
import type { IconName, Option } from '@/components/ui'
import { countOf } from '@/services/format'

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock',
  followers: 'users',
  link_only: 'link',
}

export const VISIBILITY_OPTIONS: Option<Visibility>[] = VISIBILITIES.map((value) => ({
  value,
  label: VISIBILITY_WORDS[value].label,
  description: VISIBILITY_WORDS[value].meaning,
  icon: VISIBILITY_ICONS[value],
}))

export const AUDIENCE_REASONS: Record<AudienceReason, string> = {
  in_conversation: 'You answered them in chat',
  follower: 'Follows you',
  link: 'Opened a link to this listing',
  buyer: 'The buyer',
}

export const FILE_AUDIENCE_WORDS: Record<FileAudience, { label: string; icon: IconName }> = {
  audience: { label: 'Everyone who sees the listing', icon: 'users' },
  approved: { label: 'Investors you approve', icon: 'userCheck' },
  seller: { label: 'Only you', icon: 'lock' },
}

const NOT_ADMITTED: Record<Visibility, string> = {
  private: 'You have not answered them in chat',
  followers: 'They do not follow you',
  link_only: 'They have not opened a live link to it',
}

interface ListingFacts {
  status: ListingStatus
  visibility: Visibility
}

export function whyHidden(reason: HiddenReason, { status, visibility }: ListingFacts): string {
  return {
    unverified: 'They are not verified',
    blocked: 'You blocked them',
    not_on_offer: status === 'sold' ? 'It is sold, and closed to them' : 'It is not published',
    not_admitted: NOT_ADMITTED[visibility],
    excepted: 'You hid it from them',
    kept_private: 'You keep new private listings from them',
    not_chosen: 'They are not among the people you chose',
  }[reason]
}

export const people = (count: number) => countOf(count, 'person', 'people')

/** "Ana", "Ana and Bo", "Ana, Bo and 12 more". */
export function inWords(names: string[], count = names.length, most = 3): string {
  const named = names.slice(0, count > most ? most - 1 : most)
  const parts =
    count > named.length ? [...named, `${formatCount(count - named.length)} more`] : named
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')
}

export const crowdInWords = ({ people: named, count }: Crowd, most?: number) =>
  inWords(
    named.map((person) => person.displayName),
    count,
    most,
  )

export const listingName = (title: string) => title || 'Untitled listing'
