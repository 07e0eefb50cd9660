export { AddressRequestsScreen as default } from '@/screens/AccessScreens'
