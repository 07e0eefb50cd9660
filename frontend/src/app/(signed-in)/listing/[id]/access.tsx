export { AccessScreen as default } from '@/screens/AccessScreens'
