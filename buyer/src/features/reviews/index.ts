export { PurchasePrompts } from './PurchasePrompts'
export { ReviewList } from './ReviewList'
export { ReviewPrompt } from './ReviewPrompt'
