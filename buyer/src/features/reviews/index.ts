export { ReviewList } from './ReviewList'
export { ReviewPrompt } from './ReviewPrompt'
