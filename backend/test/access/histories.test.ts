import { getInvestorListing, listInvestorListings } from '@offmarket/shared/api/access'
import { listAccessLog } from '@offmarket/shared/api/access-log'
import { listAudience } from '@offmarket/shared/api/audience'
import { listInvestorConversations } from '@offmarket/shared/api/conversations'
import { listListings } from '@offmarket/shared/api/listings'
import { getInvestorMediaLink } from '@offmarket/shared/api/media'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { STEPS, takeStep, WEIGHTED_STEPS } from './history'
import { opensDocument, sees, seesAddress } from './rules-model'
import { orNothing, server, serveThisFile } from './support'

await serveThisFile()

const DECISIONS = Number(process.env.ACCESS_DECISIONS ?? 4000)
const SEED = Number(process.env.ACCESS_SEED ?? 1)
const PEOPLE = 5
const STEPS_IN_A_HISTORY = 70

/** A decision is one read's answer about one investor and one listing. */
const tally = { decisions: 0, allowed: 0, histories: 0 }

function decide(what: string, person, property, answer: boolean, rule: boolean) {
  expect(answer, `${what}: ${person.name} and ${property.title}`).toBe(rule)
  tally.decisions++
  tally.allowed += Number(rule)
}

async function newWorld(salt: number) {
  const newPerson = async (_, at) => {
    const name = `Investor ${at}`
    const client = await server.verifiedInvestor({ displayName: name })
    const standing = {
      verified: true,
      blocked: false,
      follows: false,
      removed: false,
      answered: false,
    }
    return { id: client.id, name, client, issuedLinks: new Map(), ...standing }
  }
  const people = await Promise.all(Array.from({ length: PEOPLE }, newPerson))
  const seller = await server.signUpSeller()
  return {
    seller,
    people,
    salt,
    listsMade: 0,
    properties: [],
    links: [],
    groups: [],
    conversations: [],
  }
}

async function compareLists({ seller, people, properties }) {
  const existing = properties.filter(({ status }) => status !== 'deleted')
  await Promise.all([
    ...people.map(async (person) => {
      const cards = (await orNothing(person.client.call(listInvestorListings)))?.items ?? []
      for (const property of properties)
        decide(
          'list',
          person,
          property,
          cards.some(({ id }) => id === property.id),
          sees(person, property),
        )
    }),
    ...existing.map(async (property) => {
      const params = { id: property.id }
      const { items, total } = await seller.call(listAudience, { params })
      // Totals are worked out by subtraction, apart from the people listed.
      expect(total).toBe(items.length)
      if (['draft', 'withdrawn'].includes(property.status)) {
        const supposed = await seller.call(listAudience, { params, query: { ifPublished: true } })
        expect(supposed.total).toBe(supposed.items.length)
      }
      for (const person of people)
        decide(
          'audience',
          person,
          property,
          items.some(({ investorId }) => investorId === person.id),
          sees(person, property),
        )
    }),
    seller.call(listListings).then(({ items }) => {
      for (const property of existing) {
        const count = people.filter((person) => sees(person, property)).length
        expect(items.find(({ id }) => id === property.id).audienceCount).toBe(count)
      }
    }),
  ])
}

async function compareReads(person, property) {
  const { client, issuedLinks } = person
  const documentId = property.document.id
  const [detail, link, conversations] = await Promise.all([
    orNothing(client.call(getInvestorListing, { params: { id: property.id } })),
    orNothing(client.call(getInvestorMediaLink, { params: { id: documentId } })),
    orNothing(client.call(listInvestorConversations)),
  ])
  const sent = JSON.stringify([detail, conversations])
  const check = (what, answer, rule) =>
    decide(what, person, property, Boolean(answer), rule(person, property))
  check('detail', detail, sees)
  check('title', sent.includes(`"${property.title}"`), sees)
  check('address', sent.includes(property.street), seesAddress)
  check(
    'document listed',
    detail?.media.some(({ id }) => id === documentId),
    opensDocument,
  )
  check('document link', link, opensDocument)

  // A link from when they last had access is asked about again, whatever has happened since.
  if (link) issuedLinks.set(documentId, link.url)
  if (detail) issuedLinks.set(property.photoId, detail.coverUrl)
  for (const [id, rule] of [
    [documentId, opensDocument],
    [property.photoId, sees],
  ])
    if (issuedLinks.has(id)) check('issued link', (await fetch(issuedLinks.get(id))).ok, rule)
}

/** Each person's entries alternate from "gained" on, and end on how things stand. */
async function compareLog({ seller }, person, property) {
  const { items } = await seller.call(listAccessLog, {
    params: { id: property.id },
    query: { limit: 100 },
  })
  const moves = items
    .filter(({ kind }) => kind === 'gained' || kind === 'lost')
    .filter(({ who }) => who.people.some(({ investorId }) => investorId === person.id))
    .map(({ kind }) => kind)
    .reverse()
  const about = `log: ${person.name} and ${property.title}`
  expect(moves, about).toEqual(moves.map((_, at) => (at % 2 ? 'lost' : 'gained')))
  expect(moves.at(-1) === 'gained', about).toBe(sees(person, property))
}

async function play(salt: number, steps) {
  const world = await newWorld(salt)
  for (let made = 0; made < 3; made++) await STEPS.publish(world, { roll: 1, person: null })
  for (const step of steps) {
    const { person, property } = await takeStep(world, step)
    await Promise.all([compareLists(world), property && compareReads(person, property)])
  }
  for (const property of world.properties)
    await Promise.all(world.people.map((person) => compareReads(person, property)))
  for (const property of world.properties.filter(({ status }) => status !== 'deleted'))
    await Promise.all(world.people.map((person) => compareLog(world, person, property)))
  tally.histories++
}

const roll = fc.noBias(fc.nat(2 ** 20))
const step = fc.tuple(fc.noBias(fc.constantFrom(...WEIGHTED_STEPS)), roll, roll, roll)
const history = fc.array(step, { minLength: STEPS_IN_A_HISTORY, maxLength: STEPS_IN_A_HISTORY })

test(
  'every read agrees with an independent statement of the rules',
  { timeout: DECISIONS * 100 },
  async () => {
    for (let seed = SEED; tally.decisions < DECISIONS; seed++)
      await fc.assert(fc.asyncProperty(roll, history, play), {
        seed,
        numRuns: 1,
        endOnFailure: true,
      })

    if (process.env.ACCESS_DECISIONS) console.log(tally)
    // Agreement would be easy if nobody ever saw anything.
    expect(tally.allowed / tally.decisions).toBeGreaterThan(0.1)
  },
)
