export { TasksScreen as default } from '@/screens/TaskScreens'
