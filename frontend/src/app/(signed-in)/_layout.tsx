export { SignedInLayout as default } from '@/screens/SignedInLayout'
