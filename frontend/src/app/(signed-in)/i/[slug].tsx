export { OpenedLinkScreen as default } from '@/screens/InviteScreens'
