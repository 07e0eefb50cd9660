export { NextSteps } from './NextSteps'
export { ProfileForm } from './ProfileForm'
export { ProfileHeading, ProfileSkeleton } from './ProfileHeading'
