/**
 * Text search in a seller's messages. A send pays nothing for it: a job sketches each block of
 * messages once its conversation is quiet, and a search reads only the blocks whose sketch allows
 * a match, and the messages that have none yet.
 */
import { and, eq, gt, lt, sql, type SQLWrapper } from 'drizzle-orm'
import { setImmediate } from 'node:timers/promises'
import { conversations, messageSketches, messages } from '../../db/schema'
import { contains } from '../../db/search'
import { isAmong } from '../access/narrowing'
import type { Context } from '../context'
import { probesFor, sketchOf } from './sketch'

const BLOCK = sql.raw('64')
const QUIET_FOR_MS = 10 * 60_000
const CONVERSATIONS_A_SWEEP = 50_000
/** Sketching a batch holds the event loop: this many blocks are at most 5 million characters. */
const CONVERSATIONS_A_BATCH = 20

const allowsMatch = (search: string) =>
  and(
    sql`true`,
    ...probesFor(search).map((bit) => sql`get_bit(${messageSketches.bits}, ${bit}::int) = 1`),
  )

const hasUnsketched = gt(conversations.lastSeq, conversations.sketchedSeq)

/** The body of the newest match in the `conversations` row of the query that uses it, or null. */
export function newestMatch(search: string) {
  const newestBetween = (after: SQLWrapper, upTo: SQLWrapper) => sql`select ${messages.body}
    from ${messages} where ${messages.conversationId} = ${conversations.id}
    and ${messages.seq} > ${after} and ${messages.seq} <= ${upTo}
    and ${contains(messages.body, search)} order by ${messages.seq} desc limit 1`
  const { afterSeq } = messageSketches
  return sql<string | null>`coalesce(
    case when ${hasUnsketched}
      then (${newestBetween(conversations.sketchedSeq, conversations.lastSeq)}) end,
    (select hit.body from ${messageSketches},
      lateral (${newestBetween(afterSeq, sql`${afterSeq} + ${BLOCK}`)}) hit
      where ${messageSketches.conversationId} = ${conversations.id} and ${allowsMatch(search)}
      order by ${afterSeq} desc limit 1))`
}

/** One pass over the seller's sketches spares most conversations a look-up of their own. */
export const hasMatch = (sellerId: string, search: string) =>
  sql`case when ${hasUnsketched} or ${conversations.id} in (
      select ${messageSketches.conversationId} from ${messageSketches}
      where ${messageSketches.sellerId} = ${sellerId} and ${allowsMatch(search)})
    then ${newestMatch(search)} is not null else false end`

type Block = {
  id: string
  seller: string
  after: number
  last: number
  bodies: string[]
  more: boolean
}

/** Sketches the next block of each conversation, and returns those that have more. */
async function sketchNextBlocks(tx: Context, conversationIds: string[]) {
  const { rows } = await tx.db.execute<Block>(sql`
    select c.id, c.seller_id as seller, c.after, b.last, b.bodies,
      b.last < c.last_seq as more
    from (
      select id, seller_id, last_seq, sketched_seq / ${BLOCK} * ${BLOCK} as after from ${conversations}
      where ${isAmong(conversations.id, conversationIds)} and ${hasUnsketched}
      for no key update skip locked
    ) c, lateral (
      select max(m.seq) as last, json_agg(m.body) as bodies from messages m
      where m.conversation_id = c.id and m.seq > c.after and m.seq <= c.after + ${BLOCK}
    ) b`)
  const sketches = rows.map(({ bodies, ...row }) => ({
    ...row,
    bits: sketchOf(bodies).toString('base64'),
  }))
  await tx.db.execute(sql`
    with made as (
      select * from json_to_recordset(${JSON.stringify(sketches)}::text::json)
        as s(id uuid, seller uuid, after int, last int, bits text)
    ), stored as (
      insert into message_sketches (conversation_id, after_seq, seller_id, bits)
      select id, after, seller, decode(bits, 'base64') from made
      on conflict (conversation_id, after_seq) do update set bits = excluded.bits
    )
    update conversations c set sketched_seq = made.last from made where c.id = any (array[made.id])`)
  return rows.filter(({ more }) => more).map(({ id }) => id)
}

export async function sketchMessages(ctx: Context) {
  const quietSince = new Date(ctx.clock.now().getTime() - QUIET_FOR_MS).toISOString()
  const due = await ctx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(hasUnsketched, lt(conversations.lastMessageAt, quietSince)))
    .limit(CONVERSATIONS_A_SWEEP)
  const queue = due.map(({ id }) => id)
  while (queue.length > 0) {
    const batch = queue.splice(0, CONVERSATIONS_A_BATCH)
    queue.push(...(await ctx.transaction((tx) => sketchNextBlocks(tx, batch))))
    await setImmediate()
  }
}

/** The update waits for a sweep that holds these conversations, and keeps later ones off them. */
export async function eraseSketches(tx: Context, sellerId: string) {
  await tx.db
    .update(conversations)
    .set({ sketchedSeq: conversations.lastSeq })
    .where(eq(conversations.sellerId, sellerId))
  await tx.db.delete(messageSketches).where(eq(messageSketches.sellerId, sellerId))
}
