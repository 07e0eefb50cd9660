export { Counts } from './Counts'
export { Gaps } from './Gaps'
export { ProfileForm } from './ProfileForm'
export { ProfileHeading, ProfileSkeleton } from './ProfileHeading'
