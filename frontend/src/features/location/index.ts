export { LocationPermissionRow } from './LocationPermissionRow'
export { describePin, PinField } from './PinField'
