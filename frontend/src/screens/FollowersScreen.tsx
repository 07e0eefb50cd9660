import { FollowerDirectory } from '@/features/followers'
import { RequestsBanner } from '@/features/invites'

export const FollowersScreen = () => <FollowerDirectory banner={<RequestsBanner />} />
