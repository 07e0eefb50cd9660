export { ConversationScreen as default } from '@/screens/ConversationScreen'
