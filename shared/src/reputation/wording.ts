/** The words for each figure, so that sellers and investors are told the same. */
import type { Standing } from '../api/reputation'
import {
  ANSWER_HOURS,
  ANSWER_WINDOW_DAYS,
  BUSY_CONVERSATIONS,
  KEPT_MINUTES,
  MIN_CONVERSATIONS,
  MONTHS_SHOWN,
} from './figures'
import { counted } from './levels'

const WHEN_BUSY = `From ${BUSY_CONVERSATIONS} conversations on, it can be up to ${KEPT_MINUTES} minutes old.`

export const HOW_COMPUTED = {
  rating:
    'The plain mean of all reviews, rounded to one decimal. Only verified investors whom the ' +
    'seller has answered or sold to can write one. The seller cannot edit, hide or delete it.',
  months: `Reviews written and listings marked sold in each of the last ${MONTHS_SHOWN} calendar months (UTC).`,
  dealsClosed: 'Listings that the seller marked sold. This is the seller’s own report.',
  dealsConfirmed: 'Sales that the named buyer, a verified investor, confirmed from their account.',
  answerRate:
    `The share of new conversations answered or declined within ${ANSWER_HOURS} hours, over the ` +
    `last ${ANSWER_WINDOW_DAYS} days. Each counts once it is answered, declined or ` +
    `${ANSWER_HOURS} hours old. Left out are those blocked in that time, those in which the ` +
    'seller wrote first, and investors who are no longer verified. It is shown from ' +
    `${MIN_CONVERSATIONS} conversations. ${WHEN_BUSY}`,
  answerTime:
    'The median time from an investor’s first message to the seller’s first answer or decline, ' +
    `among the answered conversations of the last ${ANSWER_WINDOW_DAYS} days. ${WHEN_BUSY}`,
  memberSince: 'When the account was created.',
  lastActive: 'When the seller last used the app while signed in.',
  level:
    'A level counts people: different investors who wrote a review, different buyers who ' +
    'confirmed a deal, and the mean of each investor’s latest rating. Repeat reviews and sales ' +
    'that no buyer confirmed add nothing.',
} as const

/** Sent in the seller's name. It is fixed, so that it can offer no reward and ask for no rating. */
export const REVIEW_REQUEST_MESSAGE =
  'Would you write an honest review of dealing with me? You can do it from this conversation. ' +
  'It is optional, and nothing is offered in return.'

export const describeReviews = (of: Pick<Standing, 'reviewCount' | 'reviewerCount'>) =>
  of.reviewCount === 0
    ? 'No reviews yet'
    : `${counted(of.reviewCount, 'review')} from ${counted(of.reviewerCount, 'investor')}`

export const describeDeals = (of: Pick<Standing, 'dealsClosed' | 'dealsConfirmed'>) =>
  of.dealsClosed === 0
    ? 'No deals yet'
    : `${counted(of.dealsClosed, 'deal')} closed, ${of.dealsConfirmed.toLocaleString('en-US')} buyer-confirmed`

export function describeAnswerTime(seconds: number) {
  const minutes = Math.round(seconds / 60)
  if (minutes < 1) return '<1 minute'
  if (minutes < 60) return counted(minutes, 'minute')
  const hours = Math.round(minutes / 60)
  return hours < 48 ? counted(hours, 'hour') : counted(Math.round(hours / 24), 'day')
}

export function describeLastActive(lastActiveAt: string, now: Date) {
  const days = Math.floor((now.getTime() - Date.parse(lastActiveAt)) / 86_400_000)
  if (days < 1) return 'Within a day'
  return `${days < 60 ? counted(days, 'day') : counted(Math.floor(days / 30), 'month')} ago`
}

/** "2027-01" as "Jan", or as "January 2027". */
export const describeMonth = (month: string, length: 'short' | 'long') =>
  new Date(`${month}-01T00:00:00Z`).toLocaleDateString('en-US', {
    month: length,
    year: length === 'long' ? 'numeric' : undefined,
    timeZone: 'UTC',
  })
