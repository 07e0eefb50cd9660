export { ListingAddress } from './ListingAddress'
