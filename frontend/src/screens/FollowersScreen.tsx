import { FollowerDirectory } from '@/features/followers'
import { RequestsBanner } from '@/features/invites'
import { useMarkSeen } from '@/features/reputation'

export function FollowersScreen() {
  useMarkSeen('followers')
  return <FollowerDirectory banner={<RequestsBanner />} />
}
