export { ImportScreen as default } from '@/screens/InviteScreens'
