export { RequestsScreen as default } from '@/screens/InviteScreens'
