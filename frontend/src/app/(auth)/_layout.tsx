export { SignedOutLayout as default } from '@/screens/SignedOutLayout'
