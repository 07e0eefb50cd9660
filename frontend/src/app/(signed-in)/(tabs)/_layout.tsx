export { MainTabs as default } from '@/screens/MainTabs'
