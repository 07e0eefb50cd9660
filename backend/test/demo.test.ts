import { signIn } from '@offmarket/shared/api/accounts'
import { listConversations } from '@offmarket/shared/api/conversations'
import { listListings } from '@offmarket/shared/api/listings'
import { getReputation } from '@offmarket/shared/api/reputation'
import { expect, onTestFinished, test } from 'vitest'
import { SAMPLE_SELLER } from '../src/cli/demo/samples'
import { sampleLink, seedOnce } from '../src/cli/demo/seed'
import { startTestServer } from './support'

test('the sample data is made once, and its printed sign-in and link work', async () => {
  const server = await startTestServer()
  onTestFinished(() => server.stop())
  await seedOnce(server)
  await seedOnce(server)

  expect(await (await fetch(await sampleLink(server))).text()).toContain(SAMPLE_SELLER.displayName)

  const { email, password } = SAMPLE_SELLER
  const seller = server.clientWith(
    await server.anonymous.call(signIn, { body: { email, password } }),
  )
  const listings = (await seller.call(listListings)).items
  expect(listings.map(({ status, audienceCount }) => [status, audienceCount]).sort()).toEqual([
    ['active', 4],
    ['draft', 0],
    ['sold', 3],
    ['under_contract', 2],
  ])
  expect((await seller.call(listConversations)).items).toHaveLength(5)
  expect(await seller.call(getReputation)).toMatchObject({
    level: 'established',
    ratingAvg: 4.3,
    reviewCount: 3,
    dealsConfirmed: 1,
  })
})
