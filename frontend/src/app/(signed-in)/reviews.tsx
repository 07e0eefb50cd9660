export { ReviewsScreen as default } from '@/screens/ReviewsScreen'
