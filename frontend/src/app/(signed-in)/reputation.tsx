export { ReputationScreen as default } from '@/screens/ReputationScreens'
