import { getMe } from '@offmarket/shared/api/accounts'
import { router } from 'expo-router'
import { ListRow, QueryView, RowGroup, Screen, Section, SkeletonRows } from '@/components/ui'
import {
  DeleteAccountRow,
  SignOutRow,
  UnconfirmedAddressNotice,
  UnreadMailRow,
} from '@/features/accounts'
import { LocationPermissionRow } from '@/features/location'
import { ExactAlarmSetting, ReminderPermissionNotice, ReminderSwitchRow } from '@/features/tasks'
import { DefaultVisibilitySetting } from '@/features/visibility'
import { useEndpoint } from '@/services/api'

export function SettingsScreen() {
  const me = useEndpoint(getMe)
  return (
    <Screen title="Settings" backTo="/profile" offlineMessage="Connect to change settings.">
      <UnconfirmedAddressNotice />
      <QueryView query={me} skeleton={<SkeletonRows />}>
        {(seller) => (
          <>
            <Section title="Notifications">
              <RowGroup>
                <ReminderSwitchRow />
                <UnreadMailRow seller={seller} />
              </RowGroup>
              <ReminderPermissionNotice />
              <ExactAlarmSetting />
            </Section>
            <Section title="Privacy">
              <DefaultVisibilitySetting />
              <RowGroup>
                <LocationPermissionRow />
              </RowGroup>
            </Section>
          </>
        )}
      </QueryView>
      <Section title="Account" description={me.data?.email}>
        <RowGroup>
          <ListRow
            icon="lock"
            title="Change password"
            onPress={() => router.push('/new-password?change=1')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </Section>
    </Screen>
  )
}
