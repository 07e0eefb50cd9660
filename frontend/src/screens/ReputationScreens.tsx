import { previewProfile, type SellerProfile } from '@offmarket/shared/api/profile'
import { router } from 'expo-router'
import { FigureStrip, Notice, QueryView, Screen, Section } from '@/components/ui'
import { ProfileHeading, ProfileSkeleton } from '@/features/profile'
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
  const { activeListingCount, followerCount } = profile
  const listings = {
    label: 'Listings',
    value: activeListingCount.toLocaleString('en-US'),
    caption: 'Shared with them',
  }
  const followers =
    followerCount === null
      ? []
      : [{ label: 'Followers', value: followerCount.toLocaleString('en-US'), caption: 'Verified' }]
  return (
    <>
      <Notice
        icon="eye"
        message="This is what a new follower gets. Only verified investors who follow you, write to you or hold one of your links can open it."
        actions={[{ label: 'Change what shows', onPress: () => router.push('/edit-profile') }]}
      />
      <ProfileHeading seller={profile} badge={<LevelChip level={profile.level} />} />
      <FigureStrip figures={[listings, ...followers]} />
      <TrackRecord reputation={profile} />
      {profile.reviewCount > 0 && <Section title="Reviews" />}
    </>
  )
}

export function ProfilePreviewScreen() {
  const profile = useEndpoint(previewProfile, undefined, { staleTime: 0 })
  return (
    <Screen title="As investors see you" backTo="/profile" scroll={!profile.data}>
      <QueryView query={profile} skeleton={<ProfileSkeleton />}>
        {(data) => <PublicReviews header={<InvestorsView profile={data} />} />}
      </QueryView>
    </Screen>
  )
}
