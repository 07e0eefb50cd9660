// Browsers keep crypto.randomUUID from pages on plain HTTP, such as a server on the home network.
export { v4 as newId } from 'uuid'
