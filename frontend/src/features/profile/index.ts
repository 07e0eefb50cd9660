export { ProfileForm } from './ProfileForm'
export { ProfileHeading } from './ProfileHeading'
