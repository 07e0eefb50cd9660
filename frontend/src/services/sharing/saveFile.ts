import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { FILE_KINDS, type MadeFile } from './types'

/** Hands a file to the system share sheet, from which it can be saved or sent. */
export async function saveFile({ name, kind, content }: MadeFile) {
  const { encoding, ...type } = FILE_KINDS[kind]
  const file = new File(Paths.cache, `${name}.${kind}`)
  file.create({ overwrite: true })
  file.write(content, { encoding })
  await shareAsync(file.uri, type)
}
