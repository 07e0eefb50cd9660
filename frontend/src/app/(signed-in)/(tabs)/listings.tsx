export { ListingsScreen as default } from '@/screens/listing/ListingsScreen'
