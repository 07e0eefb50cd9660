import { getMe } from '@offmarket/shared/api/accounts'
import { getReputation, type Reputation } from '@offmarket/shared/api/reputation'
import { LEVEL_LABELS, nextLevel } from '@offmarket/shared/reputation/levels'
import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { Badge, Button, ListRow, QueryView, RowGroup, Screen } from '@/components/ui'
import { RequestsBanner } from '@/features/invites'
import { Counts, Gaps, ProfileHeading, ProfileSkeleton } from '@/features/profile'
import { LevelChip, RatingSummary, useNews } from '@/features/reputation'
import { refetchSubjects, useEndpoint } from '@/services/api'

function describeNextLevel(reputation: Reputation) {
  const next = nextLevel(reputation)
  if (!next) return 'You have the highest level'
  const met = next.requirements.filter(({ missing }) => !missing)
  return `${met.length} of ${next.requirements.length} steps to ${LEVEL_LABELS[next.level]}`
}

const withNews = (title: string, count = 0) => ({
  title,
  label: count > 0 ? `${title}, ${count} new` : title,
  trailing: <Badge count={count} label="new" />,
})

export function ProfileScreen() {
  const me = useEndpoint(getMe)
  const { data: reputation } = useEndpoint(getReputation)
  const news = useNews()
  const unanswered = reputation?.unansweredReviewCount
  // The tab stays mounted while its counts change on other screens.
  useFocusEffect(useCallback(() => void refetchSubjects('account'), []))

  return (
    <Screen
      tab
      title="Profile"
      className="gap-3"
      actions={
        <Button
          kind="outline"
          size="small"
          icon="pencil"
          label="Edit profile"
          text="Edit"
          onPress={() => router.push('/edit-profile')}
        />
      }
    >
      <QueryView query={me} skeleton={<ProfileSkeleton />}>
        {(seller) => (
          <>
            <ProfileHeading
              seller={seller}
              badge={reputation && <LevelChip level={reputation.level} />}
            >
              <Gaps seller={seller} />
            </ProfileHeading>
            <RatingSummary seller={seller} reputation={reputation} />
            <Counts seller={seller} />
          </>
        )}
      </QueryView>
      <Button icon="share2" label="Share profile" onPress={() => router.push('/share')} />
      <RequestsBanner />
      <RowGroup>
        <ListRow
          icon="star"
          {...withNews('Reviews', news?.reviews)}
          value={
            unanswered && !news?.reviews
              ? `${unanswered.toLocaleString('en-US')} unanswered`
              : undefined
          }
          onPress={() => router.push('/reviews')}
        />
        <ListRow
          icon="users"
          {...withNews('Followers', news?.followers)}
          subtitle={me.data?.followerCount === 0 ? 'Invite the buyers you already know' : undefined}
          onPress={() => router.push('/followers')}
        />
        <ListRow
          icon="award"
          title="Reputation"
          subtitle={reputation && describeNextLevel(reputation)}
          onPress={() => router.push('/reputation')}
        />
        <ListRow
          icon="eye"
          title="See my profile as investors do"
          onPress={() => router.push('/profile-preview')}
        />
        <ListRow icon="settings" title="Settings" onPress={() => router.push('/settings')} />
      </RowGroup>
    </Screen>
  )
}
