export { InviteScreen as default } from '@/screens/InviteScreens'
