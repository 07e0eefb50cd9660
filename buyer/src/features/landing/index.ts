export { Arrival } from './Arrival'
export { DeadEnd, UnknownLink } from './DeadEnd'
export { Invitation } from './Invitation'
export { OwnLinkNotice } from './OwnLinkNotice'
