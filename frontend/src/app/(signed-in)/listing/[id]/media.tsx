export { MediaScreen as default } from '@/screens/MediaScreen'
