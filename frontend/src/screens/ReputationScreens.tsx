import { previewProfile, type SellerProfile } from '@offmarket/shared/api/profile'
import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { Notice, QueryView, Screen, Section } from '@/components/ui'
import { Counts, ProfileHeading, ProfileSkeleton } from '@/features/profile'
import {
  LevelChip,
  PublicReviews,
  ReputationDetails,
  ReviewList,
  TrackRecord,
} from '@/features/reputation'
import { useEndpoint } from '@/services/api'

export const ReviewsScreen = () => <ReviewList />

export const ReputationScreen = () => (
  <Screen title="Reputation" backTo="/profile">
    <ReputationDetails />
  </Screen>
)

/** Draws the record that an investor's own request returns, and nothing else. */
function InvestorsView({ profile }: { profile: SellerProfile }) {
  return (
    <>
      <Notice
        icon="eye"
        message="This is what a new follower sees. For each investor, “Active listings” counts only those they can see."
        actions={[{ label: 'Change what shows', onPress: () => router.push('/edit-profile') }]}
      />
      <ProfileHeading seller={profile} badge={<LevelChip level={profile.level} />} />
      <Counts seller={profile} />
      <TrackRecord reputation={profile} />
      {profile.reviewCount > 0 && <Section title="Reviews" />}
    </>
  )
}

export function ProfilePreviewScreen() {
  const profile = useEndpoint(previewProfile)
  const { refetch } = profile
  // Also on the way back from editing, which the preview links to.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))
  return (
    <Screen title="As investors see you" backTo="/profile" scroll={!profile.data}>
      <QueryView query={profile} skeleton={<ProfileSkeleton />}>
        {(data) => <PublicReviews header={<InvestorsView profile={data} />} />}
      </QueryView>
    </Screen>
  )
}
