export { ListingEditorScreen as default } from '@/screens/listing/ListingEditorScreen'
