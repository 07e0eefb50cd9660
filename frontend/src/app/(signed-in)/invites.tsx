export { InvitesScreen as default } from '@/screens/InviteScreens'
