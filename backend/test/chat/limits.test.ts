import { expect, it } from 'vitest'
import { chatLine } from '../support/chat'
import { chatScene } from './scene'

const { scene } = await chatScene({ RATE_LIMIT_SCALE: '1' })

it('answers every send of a flood, refusing the excess as retryable, and serves others', async () => {
  const { id, sellerLine, investorLine, history } = await scene()
  const acks = await Promise.all(Array.from({ length: 1000 }, () => investorLine.send(id, 'Hi')))

  const refused = acks.filter((ack) => ack.error)
  expect(acks.slice(0, 600).every((ack) => ack.message)).toBe(true)
  expect(refused[0].error).toMatchObject({ code: 'rate_limited', retryable: true })
  expect(await history()).toHaveLength(1000 - refused.length)
  expect((await sellerLine.send(id, 'Slow down')).message).toBeDefined()
})

it('counts the sockets of one account together', async () => {
  const { id, investor, investorLine } = await scene()
  const lines = [investorLine, await chatLine(investor), await chatLine(investor)]
  const acks = await Promise.all(
    lines.flatMap((line) => Array.from({ length: 500 }, () => line.send(id, 'Hi'))),
  )
  expect(acks.find((ack) => ack.error)?.error.code).toBe('rate_limited')
})
