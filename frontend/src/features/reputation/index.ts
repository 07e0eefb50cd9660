export { MarkSoldSheet } from './MarkSoldSheet'
