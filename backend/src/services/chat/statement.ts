import type { Attachment } from '@offmarket/shared/chat/message'
import { sql, type SQLWrapper } from 'drizzle-orm'
import { isBlocked, isVerified, mayDealWith } from '../access/policy'

export interface Send {
  id: string
  conversationId: string
  senderId: string
  body: string
  mediaId?: string | null
  /** Whether, coming from the seller, it counts as their answer. */
  answers: boolean
  /** The socket that it came on, which gets an acknowledgement in place of an update. */
  socketId?: string
}

type Refusal =
  'not_found' | 'unverified' | 'blocked' | 'seller_deleted' | 'file_missing' | 'file_not_ready'

export type Stored = [
  seq: number,
  recipientId: string,
  recipientUnread: number,
  senderUnread: number,
  attachment: Attachment | null,
]

/**
 * `repeat`: the id is stored already. `needs_lock`: the conversation is locked by someone else or
 * does not exist, or these sends hold the seller's first answer, which changes who sees what.
 */
export type Outcome = Stored | Refusal | 'repeat' | 'needs_lock'

export const encodeSends = (sends: Send[]): string =>
  JSON.stringify(
    sends.map((send, n) => ({
      n,
      id: send.id,
      c: send.conversationId,
      s: send.senderId,
      body: send.body,
      file: send.mediaId ?? undefined,
      answers: send.answers,
    })),
  )

const seller = sql`c.seller_id`
const investor = sql`c.investor_id`

/**
 * Checks, numbers and stores any number of sends, with distinct ids, in one statement. Its one row
 * holds their outcomes in order. It skips locked conversations, so it waits for no row, stalls no
 * batch and is part of no deadlock; `holdingLock` says that the caller has taken the lock itself.
 */
export const sendStatement = (sends: SQLWrapper, now: SQLWrapper, holdingLock: boolean) => sql`
  with batch as (
    select * from json_to_recordset(${sends}::json)
      as b(n int, id uuid, c uuid, s uuid, body text, file uuid, answers boolean)
  ), locked as (
    select c.id, c.seller_id, c.investor_id, c.last_seq, c.seller_unread, c.investor_unread, case
      when ${mayDealWith(seller, investor)} then case
        when ${sql.raw(String(!holdingLock))} and c.answered_at is null and exists (
          select from batch where batch.c = c.id and batch.s = c.seller_id and batch.answers)
        then 'needs_lock' end
      when not ${isVerified(investor)} then 'unverified'
      when ${isBlocked(seller, investor)} then 'blocked'
      else 'seller_deleted' end as refusal
    from conversations c where c.id = any (array(select distinct batch.c from batch))
    for no key update skip locked
  ), judged as materialized (
    select b.*, c.seller_id, c.investor_id, c.last_seq, c.seller_unread, c.investor_unread,
      b.s = c.seller_id as from_seller, case
      when c.id is null then ${sql.raw(holdingLock ? "'not_found'" : "'needs_lock'")}
      when b.s not in (c.seller_id, c.investor_id) then 'not_found'
      when (select true from messages m where m.id = b.id) then 'repeat'
      when c.refusal is not null or b.file is null then c.refusal
      else nullif(coalesce((
        select case
          when f.seller_id <> b.s or f.upload_state = 'failed'
            or (f.listing_id is null and f.conversation_id is distinct from b.c) then 'file_missing'
          when f.upload_state <> 'ready' then 'file_not_ready' else '' end
        from media f where f.id = b.file), 'file_missing'), '')
      end as refusal
    from batch b left join locked c on c.id = b.c
  ), accepted as (
    select *, last_seq + row_number() over earlier as seq,
      seller_unread + count(*) filter (where not from_seller) over earlier as seller_count,
      investor_unread + count(*) filter (where from_seller) over earlier as investor_count
    from judged where refusal is null
    window earlier as (partition by c order by n rows unbounded preceding)
  ), inserted as (
    insert into messages (id, conversation_id, seq, sender_id, body, media_id, created_at)
    select id, c, seq, s, body, file, ${now}::timestamptz from accepted order by id
  ), advanced as (
    update conversations c set last_seq = a.seq,
      seller_unread = a.seller_count, investor_unread = a.investor_count,
      last_message_at = greatest(c.last_message_at, ${now}::timestamptz),
      asked_at = coalesce(c.asked_at, case when a.asked then ${now}::timestamptz end),
      answered_at = coalesce(c.answered_at, case when a.answered then ${now}::timestamptz end)
    from (
      select c as id, max(seq) as seq, max(seller_count) as seller_count,
        max(investor_count) as investor_count, bool_or(not from_seller) as asked,
        bool_or(from_seller and answers) as answered
      from accepted group by c
    ) a where c.id = any (array[a.id]) -- Unlike =, this can only be planned as a lookup by key.
  )
  select json_agg(outcome order by n) as outcomes from (
    select n, to_json(refusal) as outcome from judged where refusal is not null
    union all
    select n, json_build_array(seq,
      case when from_seller then investor_id else seller_id end,
      case when from_seller then investor_count else seller_count end,
      case when from_seller then seller_count else investor_count end,
      case when file is not null then (select json_build_object('kind', f.kind, 'docType', f.doc_type)
        from media f where f.id = file) end)
    from accepted
  ) results`
