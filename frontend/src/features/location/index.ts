export { describePin, PinField } from './PinField'
