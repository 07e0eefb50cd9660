/** The steps of a random history. Each does one thing through the API and the same to the model. */
import { changeListingAccess, decideApproval } from '@offmarket/shared/api/audience'
import { declineConversation, startConversation } from '@offmarket/shared/api/conversations'
import {
  changeListMembers,
  createFollowerList,
  deleteFollowerList,
  removeFollower,
} from '@offmarket/shared/api/followers'
import {
  blockInvestor,
  setInvestorAccess,
  unblockInvestor,
} from '@offmarket/shared/api/investor-sheet'
import { createInvite, findInvite, revokeInvite } from '@offmarket/shared/api/invites'
import { unfollow } from '@offmarket/shared/api/landing'
import { deleteListing, getListing, saveListing } from '@offmarket/shared/api/listings'
import { FILE_AUDIENCES, VISIBILITIES } from '@offmarket/shared/vocabulary'
import { expect } from 'vitest'
import { holdsLink, inGoodStanding, onOffer, sees } from './rules-model'
import { draft, join, moveTo, say, server, statusOf } from './support'
import { uploadDocument } from '../support/media'

const MAX_PROPERTIES = 4
const LINK_LIFE_MS = 20_000

const pick = (items, roll) => items[roll % items.length]
const subset = (items, roll) => new Set(items.filter((_, at) => (roll >> at) & 1))
const ids = (items) => [...items].map(({ id }) => id)
const asSelection = ({ people, groups }) => ({ investorIds: ids(people), listIds: ids(groups) })
const existing = (world) => world.properties.filter(({ status }) => status !== 'deleted')
const makesFollowers = ({ property }) => !property || property.visibility === 'followers'

function addLink(world, { id, slug, expiresAt }, property?) {
  const link = {
    id,
    slug,
    property,
    live: true,
    expires: Boolean(expiresAt),
    holders: new Set(),
    waiting: new Set(),
  }
  world.links.push(link)
  property?.links.push(link)
}

function admit(person, link) {
  if (!link.live || !inGoodStanding(person) || person.removed) return
  if (link.property && !onOffer(link.property)) return
  link.holders.add(person)
  person.follows ||= makesFollowers(link)
}

function leaveGroup(world, group, person) {
  if (!group.members.delete(person)) return
  for (const { except } of world.properties) if (except.groups.has(group)) except.people.add(person)
}

const presentPrivate = (world) =>
  world.properties.filter(
    (one) => one.visibility === 'private' && (onOffer(one) || one.status === 'sold'),
  )

async function newProperty(world, visibility) {
  const serial = world.properties.length
  const [title, street] = [`Deal ${serial}`, `${serial + 10} Hidden Hollow Rd`]
  const { id, coverMediaId } = await draft(world.seller, { title, addressLine: street, visibility })
  const document = await uploadDocument(world.seller, id, { docType: 'deal_sheet' })
  const property = {
    ...{ id, title, street, visibility, status: 'draft', withheld: false, photoId: coverMediaId },
    except: { people: new Set(), groups: new Set() },
    approved: new Set(),
    talkers: new Set(),
    links: [],
    document: { id: document.id, audience: 'audience', sentTo: new Set() },
  }
  world.properties.push(property)
  return property
}

async function setAccess({ seller }, { id }, body) {
  await seller.call(changeListingAccess, { params: { id }, body })
}

async function setStatus({ seller }, property, status, options = {}) {
  const listing = await moveTo(seller, property, status, options)
  property.status = status
  return listing
}

export const STEPS = {
  async publish(world, { roll, person }) {
    let property = existing(world).find(({ status }) => status === 'draft')
    if (!property && existing(world).length >= MAX_PROPERTIES) return
    property ??= await newProperty(world, pick(VISIBILITIES, world.properties.length + world.salt))
    const unticked = roll % 4 === 0 ? [person] : []
    const { shareSlug } = await setStatus(world, property, 'active', {
      quiet: true,
      exceptInvestorIds: ids(unticked),
    })
    for (const one of unticked) property.except.people.add(one)
    addLink(world, await world.seller.call(findInvite, { params: { slug: shareSlug } }), property)
  },

  async changeVisibility(world, { property, roll }) {
    const visibility = pick(VISIBILITIES, roll)
    const params = { id: property.id }
    if (roll % 2 && property.status !== 'sold') {
      const { version } = await world.seller.call(getListing, { params })
      await world.seller.call(saveListing, { params, body: { visibility, version } })
    } else await setAccess(world, property, { visibility })
    property.visibility = visibility
  },

  async narrow(world, { property, roll, person }) {
    const groups = subset(world.groups, roll >> 8)
    if (roll % 2) {
      property.except = { people: new Set(roll % 3 ? [] : [person]), groups }
      return setAccess(world, property, { except: asSelection(property.except) })
    }
    property.only = roll % 3 ? undefined : { people: subset(world.people, roll >> 2), groups }
    await setAccess(world, property, { only: property.only ? asSelection(property.only) : null })
  },

  async withholdAddress(world, { property }) {
    property.withheld = !property.withheld
    await setAccess(world, property, { address: property.withheld ? 'approved' : 'audience' })
    if (property.withheld && property.document.audience === 'audience')
      property.document.audience = 'approved'
  },

  async moveDocument(world, { property, roll }) {
    property.document.audience = pick(FILE_AUDIENCES, roll)
    const { id, audience } = property.document
    await setAccess(world, property, { documents: [{ id, audience }] })
  },

  async approve({ seller }, { property, person }) {
    const approved = property.approved.has(person)
    if (!approved && !sees(person, property)) return
    const params = { id: property.id, investorId: person.id }
    await seller.call(decideApproval, {
      params,
      body: { state: approved ? 'declined' : 'approved' },
    })
    property.approved[approved ? 'delete' : 'add'](person)
  },

  async makeLink(world, { property, roll }) {
    const target = roll % 3 && property && onOffer(property) ? property : undefined
    const expiresAt =
      roll % 2 ? new Date(server.clock.now().getTime() + LINK_LIFE_MS).toISOString() : null
    const body = { target: target ? 'listing' : 'profile', listingId: target?.id, expiresAt }
    addLink(world, await world.seller.call(createInvite, { body }), target)
  },

  async join(world, { person, roll }) {
    const live = world.links.filter((link) => link.live)
    const link = pick(roll % 7 && live.length > 0 ? live : world.links, roll >> 3)
    if (!link) return
    await statusOf(join(person.client, link))
    if (!person.verified && !person.blocked && link.live && !link.met?.has(person))
      link.waiting.add(person)
    if (person.verified && !person.blocked) (link.met ??= new Set()).add(person)
    admit(person, link)
  },

  async revoke(world, { roll }) {
    const link = pick(
      world.links.filter(({ live }) => live),
      roll,
    )
    if (!link) return
    await world.seller.call(revokeInvite, { params: { id: link.id }, body: {} })
    link.live = false
  },

  async expire(world) {
    if (!world.links.some((link) => link.live && link.expires)) return
    server.clock.advance(LINK_LIFE_MS)
    await server.runJobs()
    for (const link of world.links) link.live &&= !link.expires
  },

  async write(world, { person, roll }) {
    const reachable = (one) =>
      sees(person, one) || (inGoodStanding(person) && onOffer(one) && holdsLink(person, one))
    const property = pick(
      roll % 4 ? world.properties.filter(reachable) : world.properties,
      roll >> 2,
    )
    if (!property || property.talkers.has(person)) return
    const start = person.client.call(startConversation, {
      body: { sellerId: world.seller.id, listingId: property.id },
    })
    expect((await statusOf(start)) === 200, 'may start a conversation').toBe(reachable(property))
    if (!reachable(property)) return
    const conversation = await start
    await say(person.client, conversation, 'Is it still available?')
    property.talkers.add(person)
    world.conversations.push({ id: conversation.id, person, property })
  },

  async answer(world, { roll }) {
    const conversation = pick(
      world.conversations.filter(({ person }) => inGoodStanding(person)),
      roll >> 3,
    )
    if (!conversation) return
    const { id, person, property } = conversation
    if (roll % 4 === 0)
      return statusOf(world.seller.call(declineConversation, { params: { id }, body: {} }))
    const document = roll % 4 === 1 && property.status !== 'deleted' ? property.document : undefined
    await say(world.seller, conversation, 'It is.', document?.id)
    person.answered = true
    document?.sentTo.add(person)
  },

  async block(world, { person: anyone }) {
    const person = world.people.find(({ blocked }) => blocked) ?? anyone
    const call = world.seller.call(person.blocked ? unblockInvestor : blockInvestor, {
      params: { id: person.id },
    })
    // Someone whom the seller has never met cannot be blocked.
    if ((await statusOf(call)) === 200) person.blocked = !person.blocked
  },

  async unverify(world, { person: anyone }) {
    const person = world.people.find(({ verified }) => !verified) ?? anyone
    await (person.verified ? server.unverify(person.id) : server.verify(person.id))
    person.verified = !person.verified
    for (const link of world.links) {
      if (!link.waiting.has(person) || !person.verified) continue
      link.waiting.delete(person)
      ;(link.met ??= new Set()).add(person)
      if (!makesFollowers(link)) admit(person, link)
    }
  },

  async hide(world, { person, property, roll }) {
    const body = pick(
      [
        { hide: [property.id] },
        { show: [property.id] },
        { hideFuturePrivate: !person.openPrivate },
      ],
      roll,
    )
    const call = world.seller.call(setInvestorAccess, { params: { id: person.id }, body })
    if ((await statusOf(call)) !== 200) return
    if (body.hide) property.except.people.add(person)
    else if (body.show) {
      property.except.people.delete(person)
      person.openPrivate?.add(property)
    } else if (body.hideFuturePrivate) person.openPrivate = new Set(presentPrivate(world))
    else {
      for (const one of presentPrivate(world))
        if (!person.openPrivate.has(one)) one.except.people.add(person)
      person.openPrivate = undefined
    }
  },

  async tidyLists(world, { person, roll }) {
    const { seller, groups } = world
    if (groups.length < 2) {
      const { id } = await seller.call(createFollowerList, {
        body: { name: `List ${world.listsMade++}` },
      })
      groups.push({ id, members: new Set() })
    }
    const group = pick(groups, roll >> 4)
    const params = { id: group.id }
    if (roll % 8 === 0) {
      await seller.call(deleteFollowerList, { params })
      for (const member of [...group.members]) leaveGroup(world, group, member)
      for (const { only, except } of world.properties)
        for (const named of [only, except]) named?.groups.delete(group)
      groups.splice(groups.indexOf(group), 1)
    } else if (group.members.has(person)) {
      await seller.call(changeListMembers, { params, body: { remove: [person.id] } })
      leaveGroup(world, group, person)
    } else if (person.follows && inGoodStanding(person)) {
      await seller.call(changeListMembers, { params, body: { add: [person.id] } })
      group.members.add(person)
    }
  },

  async removeFollower(world, { person }) {
    if (!person.follows || !inGoodStanding(person)) return
    await world.seller.call(removeFollower, { params: { investorId: person.id } })
    Object.assign(person, { follows: false, removed: true })
    for (const group of world.groups) leaveGroup(world, group, person)
    for (const link of world.links.filter(makesFollowers)) link.holders.delete(person)
  },

  async unfollow({ seller }, { person }) {
    if (!person.follows || !inGoodStanding(person)) return
    await person.client.call(unfollow, { params: { id: seller.id } })
    person.follows = false
  },

  async withdraw(world, { property }) {
    if (property.status === 'withdrawn') return setStatus(world, property, 'draft')
    if (property.status === 'sold') return
    await setStatus(world, property, 'withdrawn')
    for (const link of property.links) link.live = false
  },

  async sell(world, { property, roll }) {
    if (property.status === 'active') return setStatus(world, property, 'under_contract')
    if (property.status !== 'under_contract') return
    const buyer =
      roll % 2 ? pick([...property.talkers].filter(inGoodStanding), roll >> 1) : undefined
    await setStatus(world, property, 'sold', buyer && { buyerId: buyer.id, buyerOnly: true })
    property.soleBuyer = buyer
  },

  async delete(world) {
    const property = world.properties.find(({ status }) => status === 'withdrawn')
    if (!property) return
    await world.seller.call(deleteListing, { params: { id: property.id } })
    property.status = 'deleted'
  },
}

const OFTEN = {
  publish: 3,
  join: 7,
  write: 4,
  answer: 3,
  changeVisibility: 2,
  narrow: 2,
  tidyLists: 3,
  sell: 2,
  makeLink: 2,
  approve: 2,
}

/** Steps that let people in come more often, or most histories would show nobody anything. */
export const WEIGHTED_STEPS = Object.keys(STEPS).flatMap((name) =>
  Array(OFTEN[name] ?? 1).fill(name),
)

export async function takeStep(world, [name, who, which, roll]) {
  const cast = { person: pick(world.people, who), property: pick(existing(world), which), roll }
  await STEPS[cast.property ? name : 'publish'](world, cast)
  return cast
}
