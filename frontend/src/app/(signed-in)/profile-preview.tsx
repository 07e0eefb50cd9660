export { ProfilePreviewScreen as default } from '@/screens/ReputationScreens'
