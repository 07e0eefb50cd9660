import type { Reach } from '../api/invites'
import { areaOf } from '../listings/area'
import type { PropertyType } from '../vocabulary'

/** "A", "A and B", "A, B and 3 more". */
export function listOfNames({ first, count }: { first: string[]; count: number }): string {
  const rest = count - first.length
  const parts = rest > 0 ? [...first, `${rest.toLocaleString('en-US')} more`] : first
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('')
}

interface NamedLink {
  label: string | null
  email: string | null
  listingTitle: string | null
}

export const nameOfLink = ({ label, email, listingTitle }: NamedLink) =>
  label ?? email ?? listingTitle ?? 'Profile link'

const PROPERTY_NOUNS: Record<PropertyType, string> = {
  single_family: 'single-family home',
  multi_family: 'multi-family property',
  condo: 'condo',
  land: 'land',
  commercial: 'commercial property',
}

/** Built from fixed words and the town, because a title or description may hold the street. */
export function propertyInWords({
  propertyType,
  city,
  region,
}: {
  propertyType: PropertyType
  city: string
  region: string
}) {
  return `${PROPERTY_NOUNS[propertyType]} in ${areaOf({ city, region })}`
}

export const suggestedMessage = (listing: Reach['listing']) =>
  listing
    ? `Off-market ${propertyInWords(listing)}. Verified investors can reach me about it here:`
    : 'I share my off-market deals with verified investors. Follow me here:'

const quoted = ({ first, count }: Reach['forFollowers']) =>
  listOfNames({ count, first: first.map((title) => `“${title}”`) })

export interface ReachLine {
  about: 'join' | 'others' | 'answer' | 'limit'
  text: string
}

const ON_JOINING = {
  profile:
    'A verified investor who opens it sees your profile, can write to you, and can follow you.',
  followers: 'A verified investor who opens it can follow you, and then sees this listing.',
  link_only:
    'Any verified investor who opens it sees this listing and your profile, also if it was forwarded.',
  private:
    'A verified investor who opens it sees your profile and can ask to see this listing. It opens when you answer.',
}

/** What a link opens, as sentences for the seller. */
export function reachInWords({ listing, forFollowers, onceAnswered }: Reach): ReachLine[] {
  const kind = listing?.visibility ?? 'profile'
  const follows = kind === 'profile' || kind === 'followers'
  const also = listing ? 'also ' : ''
  const lines: (ReachLine | false | undefined)[] = [
    { about: 'join', text: ON_JOINING[kind] },
    follows && {
      about: 'others',
      text: forFollowers.count
        ? `Followers ${also}see ${quoted(forFollowers)}, and what you publish for followers later.`
        : `Followers ${also}see what you publish for followers later.`,
    },
    !follows &&
      !onceAnswered.count && { about: 'limit', text: 'It opens none of your other listings.' },
    onceAnswered.count > 0 && {
      about: 'answer',
      text: `Answering them in chat also opens ${quoted(onceAnswered)}, unless you keep ${onceAnswered.count > 1 ? 'those' : 'that'} hidden.`,
    },
    listing?.narrowed && {
      about: 'limit',
      text: 'Only the people you chose can see this listing, link or not.',
    },
    listing?.addressWithheld && {
      about: 'limit',
      text: 'The address stays hidden until you approve them.',
    },
  ]
  return lines.filter((line) => !!line)
}
