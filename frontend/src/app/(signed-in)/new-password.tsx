export { NewPasswordScreen as default } from '@/screens/NewPasswordScreen'
