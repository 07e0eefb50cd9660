import type { ReviewRequest } from '@offmarket/shared/api/reviews'
import { REVIEW_REQUEST_MESSAGE } from '@offmarket/shared/reputation/wording'
import { and, eq } from 'drizzle-orm'
import { conflict, found } from '../../core/errors'
import { conversations, reviewRequests } from '../../db/schema'
import { isBlocked } from '../access/policy'
import { asSeller, isShownTo, requireConversation } from '../chat/parties'
import { sendAsSeller } from '../chat/send'
import type { Context } from '../context'
import { reviewState } from './review-rights'

const REFUSALS = {
  unanswered: 'Answer this investor first. They can review you only after that.',
  asked: 'You have already asked for a review in this conversation.',
  reviewed: 'This investor has already written this review.',
  blocked: 'Unblock this investor to ask for a review.',
}

export async function reviewRequestIn(
  ctx: Context,
  sellerId: string,
  conversationId: string,
): Promise<ReviewRequest> {
  const [row] = await ctx.db
    .select({
      review: reviewState(sellerId, conversations.investorId, conversations.listingKey),
      blocked: isBlocked(sellerId, conversations.investorId),
      askedAt: reviewRequests.createdAt,
    })
    .from(conversations)
    .leftJoin(reviewRequests, eq(reviewRequests.conversationId, conversations.id))
    .where(and(eq(conversations.id, conversationId), isShownTo(asSeller(sellerId))))
  const { review, blocked, askedAt } = found(row, 'conversation')
  if (review === 'written' || review === 'removed') return { state: 'reviewed', askedAt }
  if (askedAt) return { state: 'asked', askedAt }
  return { state: blocked ? 'blocked' : review, askedAt }
}

export const askForReview = (ctx: Context, sellerId: string, conversationId: string) =>
  ctx.transaction(async (tx): Promise<ReviewRequest> => {
    await requireConversation(tx, asSeller(sellerId), conversationId, { lock: true })
    const { state } = await reviewRequestIn(tx, sellerId, conversationId)
    if (state !== 'open') throw conflict(state, REFUSALS[state])
    const body = REVIEW_REQUEST_MESSAGE
    const { createdAt } = await sendAsSeller(tx, { sellerId, conversationId, body })
    await tx.db.insert(reviewRequests).values({ conversationId, sellerId, createdAt })
    tx.events.changed([sellerId], ['reputation'])
    return { state: 'asked', askedAt: createdAt }
  })
