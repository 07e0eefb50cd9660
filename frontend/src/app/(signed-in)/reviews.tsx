export { ReviewsScreen as default } from '@/screens/ReputationScreens'
