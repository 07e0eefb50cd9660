import { expect, test } from 'vitest'
import { deleteAccount } from './accounts'
import { createApiClient } from './client'
import { listListings } from './listings'

const signInOf = (accountId) => ({ accountId, accessToken: 'access', refreshToken: 'refresh' })

/** Ann's client, whose sign-in becomes `next` while the answer is on its way. */
function changingTo(next, answer) {
  let current = signInOf('ann')
  return createApiClient({
    refreshPath: '/auth/refresh',
    credentials: { read: () => current, write() {}, expire() {} },
    async transport() {
      current = next
      return answer
    },
  })
}

test.each([
  ['another account has signed in', signInOf('bob')],
  ['the sign-in has ended', null],
])('an answer is withheld once %s', async (_, next) => {
  const api = changingTo(next, { status: 200, text: '{"items":[],"nextCursor":null}' })
  await expect(api.call(listListings)).rejects.toMatchObject({ status: 401 })
})

test('deleting the account succeeds although it ends the sign-in first', async () => {
  const api = changingTo(null, { status: 204, text: '' })
  await expect(api.call(deleteAccount, { body: { password: 'secret' } })).resolves.toBeUndefined()
})
