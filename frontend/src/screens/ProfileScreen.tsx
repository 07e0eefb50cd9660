import { getMe } from '@offmarket/shared/api/accounts'
import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { Button, FigureStrip, ListRow, QueryView, RowGroup, Screen } from '@/components/ui'
import { RequestsBanner } from '@/features/invites'
import { ProfileHeading } from '@/features/profile'
import { RatingSummary } from '@/features/reputation'
import { refetchSubjects, useEndpoint } from '@/services/api'

export function ProfileScreen() {
  const me = useEndpoint(getMe)
  // The tab stays mounted while its counts change on other screens.
  useFocusEffect(useCallback(() => void refetchSubjects('account'), []))

  return (
    <Screen
      tab
      title="Profile"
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
      <QueryView query={me}>
        {(seller) => (
          <>
            <ProfileHeading seller={seller} />
            <RatingSummary seller={seller} />
            <FigureStrip
              columns={3}
              figures={[
                {
                  label: 'Followers',
                  caption: 'verified',
                  value: seller.followerCount.toLocaleString(),
                },
                {
                  label: 'Listings',
                  caption: 'active',
                  value: seller.activeListingCount.toLocaleString(),
                },
                { label: 'Deals', caption: 'closed', value: seller.dealsClosed.toLocaleString() },
              ]}
            />
          </>
        )}
      </QueryView>
      <Button icon="share2" label="Share profile" onPress={() => router.push('/share')} />
      <RequestsBanner />
      <RowGroup>
        <ListRow icon="star" title="Reviews" onPress={() => router.push('/reviews')} />
        <ListRow icon="users" title="Followers" onPress={() => router.push('/followers')} />
        <ListRow icon="settings" title="Settings" onPress={() => router.push('/settings')} />
      </RowGroup>
    </Screen>
  )
}
