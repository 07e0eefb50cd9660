import type { AccessEvent } from '@offmarket/shared/api/access-log'
import type { HiddenReason } from '@offmarket/shared/api/audience'
import { VISIBILITY_WORDS, type ListingStatus } from '@offmarket/shared/vocabulary'
import type { TimelineEvent } from '@/components/ui'
import { AUDIENCE_REASONS, crowdInWords, FILE_AUDIENCE_WORDS } from './wording'

const STATUS_CHANGES: Record<ListingStatus, string> = {
  draft: 'You made it a draft again',
  active: 'You made it active',
  under_contract: 'You marked it under contract',
  sold: 'You marked it sold',
  withdrawn: 'You withdrew it',
}

const LOSSES: Record<HiddenReason, string> = {
  unverified: 'Verification was removed',
  blocked: 'Blocked by you',
  not_on_offer: 'The listing was sold or withdrawn',
  not_admitted: 'Its visibility changed, or their follow or link ended',
  excepted: 'Hidden by you',
  kept_private: 'You keep new private listings from them',
  not_chosen: 'Not among the people you chose',
}

const NARROWINGS = {
  only: 'You changed “Only these people”',
  except: 'You changed “Except these people”',
  off: 'You turned off “Only these people”',
}

/** An event's `value` is stored as text, and a newer server may know words that this app does not. */
const lookUp = <Words>(table: Record<string, Words>, value: string | null) => table[value ?? '']

export function describeEvent(event: AccessEvent): TimelineEvent {
  const { id, kind, value, fileName, createdAt } = event
  const who = crowdInWords(event.who)
  const words: Record<typeof kind, Omit<TimelineEvent, 'id' | 'at'>> = {
    viewed: { title: `${who} viewed the listing` },
    saw_address: { title: `${who} saw the address`, tone: 'caution' },
    opened_document: { title: `${who} opened a document`, detail: fileName ?? undefined },
    asked_address: { title: `${who} asked for the address`, tone: 'caution' },
    approved: { title: `You approved ${who}`, tone: 'good' },
    declined: { title: `You declined the address to ${who}`, tone: 'bad' },
    approval_taken_back: { title: `You took back approval from ${who}`, tone: 'bad' },
    gained: {
      title: `${who} gained access`,
      detail: lookUp({ ...AUDIENCE_REASONS, follower: 'By following you' }, value),
      tone: 'good',
    },
    lost: { title: `${who} lost access`, detail: lookUp(LOSSES, value), tone: 'bad' },
    status: { title: lookUp(STATUS_CHANGES, value) ?? 'You changed its status', tone: 'muted' },
    visibility: {
      title: 'You changed its visibility',
      detail: lookUp(VISIBILITY_WORDS, value)?.label,
      tone: 'muted',
    },
    address_audience: {
      title:
        value === 'approved' ? 'You withheld the address' : 'You stopped withholding the address',
      tone: 'muted',
    },
    watermark: {
      title: `You turned the watermark ${value === 'true' ? 'on' : 'off'}`,
      tone: 'muted',
    },
    narrowing: { title: lookUp(NARROWINGS, value) ?? 'You changed who sees it', tone: 'muted' },
    document_audience: {
      title: `You changed who opens ${fileName}`,
      detail: lookUp(FILE_AUDIENCE_WORDS, value)?.label,
      tone: 'muted',
    },
  }
  return { id, at: createdAt, ...words[kind] }
}
