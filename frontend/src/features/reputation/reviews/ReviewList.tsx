import { getReputation } from '@offmarket/shared/api/reputation'
import { listReviews, type Review } from '@offmarket/shared/api/reviews'
import { describeReviews } from '@offmarket/shared/reputation/wording'
import { router } from 'expo-router'
import { useState } from 'react'
import { Button, EmptyState, FilterPills, PagedList, Screen, showMenu } from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { countOf } from '@/services/format'
import { BEST_FIRST } from '../figures/Rating'
import { useMarkSeen, useNews } from '../news'
import { OwnReview } from './OwnReview'
import { ReplySheet } from './ReplySheet'
import { ReportReviewSheet } from './ReportReviewSheet'

type Kind = 'all' | 'unanswered' | 'confirmedBuyer'

/** Reviews keep their "New" mark for the whole visit, though the badge clears at once. */
function useSeenOnArrival() {
  const seenAt = useNews()?.reviewsSeenAt
  const [onArrival, setOnArrival] = useState(seenAt)
  if (seenAt && !onArrival) setOnArrival(seenAt)
  return onArrival
}

const NoReviews = () => (
  <EmptyState
    icon="star"
    title="No reviews yet"
    message="Investors can review you once you have answered them. You can ask for a review from a conversation’s menu."
    action={{ label: 'Open inbox', icon: 'inbox', onPress: () => router.dismissTo('/inbox') }}
  />
)

export function ReviewList() {
  const [kind, setKind] = useState<Kind>('all')
  const [stars, setStars] = useState<number>()
  const [sheet, setSheet] = useState<{ Form: typeof ReplySheet; review: Review }>()
  const filtered = kind !== 'all' || stars !== undefined
  const reviews = useEndpointPages(
    listReviews,
    { query: { stars, ...(kind !== 'all' && { [kind]: true }) } },
    { persist: !filtered },
  )
  const { data: totals } = useEndpoint(getReputation)
  const seenAt = useSeenOnArrival()
  const [newest] = reviews.items
  useMarkSeen('reviews', { shown: !filtered && newest !== undefined, upTo: newest?.createdAt })

  const hasReviews = filtered || newest !== undefined
  // The totals are of all ratings, so they would mislead beside a list of one.
  const counts = stars === undefined ? totals : undefined

  const chooseStars = () =>
    showMenu('Show reviews with', [
      { label: 'Any rating', icon: 'list', onPress: () => setStars(undefined) },
      ...BEST_FIRST.map((value) => ({
        label: countOf(value, 'star'),
        icon: 'star' as const,
        description: totals && countOf(totals.starCounts[value - 1] ?? 0, 'review'),
        onPress: () => setStars(value),
      })),
    ])

  function showAll() {
    setKind('all')
    setStars(undefined)
  }

  return (
    <Screen
      title="Reviews"
      subtitle={totals?.reviewCount ? describeReviews(totals) : undefined}
      backTo="/profile"
      scroll={false}
      actions={
        hasReviews && (
          <Button
            kind="outline"
            size="small"
            icon="listFilter"
            label={stars ? `Filter by stars: ${stars}` : 'Filter by stars'}
            text={stars ? countOf(stars, 'star') : 'Stars'}
            className={stars ? 'border-accent bg-accent/10 px-3' : 'px-3'}
            onPress={chooseStars}
          />
        )
      }
      toolbar={
        hasReviews && (
          <FilterPills<Kind>
            label="Show"
            value={kind}
            onChange={setKind}
            options={[
              { value: 'all', label: 'All' },
              { value: 'unanswered', label: 'Unanswered', count: counts?.unansweredReviewCount },
              {
                value: 'confirmedBuyer',
                label: 'Confirmed buyer',
                count: counts?.confirmedReviewCount,
              },
            ]}
          />
        )
      }
    >
      <PagedList
        key={`${kind} ${stars}`}
        query={reviews}
        keyOf={({ id }) => id}
        renderItem={(review) => (
          <OwnReview
            review={review}
            isNew={seenAt !== undefined && review.createdAt > seenAt}
            onReply={() => setSheet({ Form: ReplySheet, review })}
            onReport={() => setSheet({ Form: ReportReviewSheet, review })}
          />
        )}
        empty={
          filtered ? (
            <EmptyState
              icon="search"
              tone="muted"
              title="No reviews match"
              action={{ kind: 'outline', label: 'Show all reviews', onPress: showAll }}
            />
          ) : (
            <NoReviews />
          )
        }
      />
      {sheet && <sheet.Form review={sheet.review} onClose={() => setSheet(undefined)} />}
    </Screen>
  )
}
