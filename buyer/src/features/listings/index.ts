export { ListingFigures, ListingHeading } from './ListingSummary'
export { ListingList } from './ListingList'
