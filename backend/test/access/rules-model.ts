/**
 * The access rules stated a second time, over plain objects and with none of the server's code.
 * The property test holds the API to these answers.
 */
import type { FileAudience, ListingStatus, Visibility } from '@offmarket/shared/vocabulary'

export interface Person {
  id: string
  verified: boolean
  blocked: boolean
  follows: boolean
  removed: boolean
  answered: boolean
  /** Set when future private listings are hidden: the ones that stay open. */
  openPrivate?: Set<Property>
}

interface Group {
  id: string
  members: Set<Person>
}

interface Named {
  people: Set<Person>
  groups: Set<Group>
}

interface Link {
  id: string
  slug: string
  /** Without one it leads to the profile. */
  property?: Property
  live: boolean
  expires: boolean
  holders: Set<Person>
  /** Came by it while unverified. */
  waiting: Set<Person>
}

export interface Property {
  id: string
  title: string
  street: string
  status: ListingStatus | 'deleted'
  visibility: Visibility
  only?: Named
  except: Named
  withheld: boolean
  approved: Set<Person>
  talkers: Set<Person>
  soleBuyer?: Person
  links: Link[]
  photoId: string
  document: { id: string; audience: FileAudience; sentTo: Set<Person> }
}

export const onOffer = ({ status }: Property) => status === 'active' || status === 'under_contract'

export const inGoodStanding = (person: Person) => person.verified && !person.blocked

export const holdsLink = (person: Person, property: Property) =>
  property.links.some((link) => link.live && link.holders.has(person))

const names = ({ people, groups }: Named, person: Person) =>
  people.has(person) || [...groups].some((group) => group.members.has(person))

const chooses = (only: Named, person: Person) =>
  person.follows ? names(only, person) : only.people.has(person)

export function sees(person: Person, property: Property): boolean {
  const keepsSold =
    property.status === 'sold' &&
    property.talkers.has(person) &&
    (property.soleBuyer ?? person) === person
  const admitted = {
    private: person.answered && (person.openPrivate?.has(property) ?? true),
    followers: person.follows,
    link_only: holdsLink(person, property),
  }[property.visibility]
  return (
    inGoodStanding(person) &&
    (onOffer(property) || keepsSold) &&
    admitted &&
    (!property.only || chooses(property.only, person)) &&
    !names(property.except, person)
  )
}

export const seesAddress = (person: Person, property: Property) =>
  sees(person, property) && (!property.withheld || property.approved.has(person))

export function opensDocument(person: Person, property: Property): boolean {
  const { audience, sentTo } = property.document
  const meantFor = { audience: true, approved: property.approved.has(person), seller: false }
  return sees(person, property) && (meantFor[audience] || sentTo.has(person))
}
