export { ViewAsScreen as default } from '@/screens/AccessScreens'
