export { FollowerDirectory } from './FollowerDirectory'
export { FollowerDetails } from './FollowerDetails'
export { PublishMailChoice } from './PublishMailChoice'
