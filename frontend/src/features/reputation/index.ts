export { MarkSoldSheet } from './MarkSoldSheet'
export { RatingSummary } from './Rating'
export { ReviewList } from './ReviewList'
