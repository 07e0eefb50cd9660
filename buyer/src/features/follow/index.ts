export { FollowButton } from './FollowButton'
