export { Attachment } from './Attachment'
export { DocumentRow } from './DocumentRow'
export { Gallery } from './Gallery'
