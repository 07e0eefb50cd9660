export { accountStorage } from './accountStorage'
export { createAccountStore, onAccountErased } from './accountStores'
