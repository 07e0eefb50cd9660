export { FollowersScreen as default } from '@/screens/FollowersScreen'
