export { SignInLinkScreen as default } from '@/screens/SignInLinkScreen'
