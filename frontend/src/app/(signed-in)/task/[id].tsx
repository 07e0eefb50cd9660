export { TaskScreen as default } from '@/screens/TaskScreens'
