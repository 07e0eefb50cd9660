export { pickTextFile } from './pickTextFile'
export { saveFile } from './saveFile'
export { shareText } from './shareText'
