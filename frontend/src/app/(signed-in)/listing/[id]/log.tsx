export { AccessLogScreen as default } from '@/screens/AccessScreens'
