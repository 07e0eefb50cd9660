export { openLink, putFile, stashOf, whileAlone } from './device'
export { pickFiles, type PickSource } from './pickers'
export { canShrinkVideo, shrinkPhoto, shrinkVideo } from './shrink'
export type { Job, LocalFile, PickedFile } from './types'
