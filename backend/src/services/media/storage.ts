import { writeFile, type FileHandle } from 'node:fs/promises'
import type { ByteRange } from '../../adapters/files/store'
import { found } from '../../core/errors'
import type { MediaRow } from '../../db/schema'
import type { Context } from '../context'
import type { FileSize } from './links'
import { withScratchFile } from './workers'

/** `upload` is the file as it came. It is never served, and goes once the clean copy is stored. */
export const objectKey = (
  { storageKey, revision }: Pick<MediaRow, 'storageKey' | 'revision'>,
  part: FileSize | 'upload',
) => `${storageKey}.${revision}.${part}`

export const readObject = async (ctx: Context, key: string, range?: ByteRange) =>
  found(await ctx.files.get(key, range), 'file')

/** Workers need to seek in a file, which not every store allows. */
export const withLocalCopy = <Result>(
  ctx: Context,
  key: string,
  use: (file: FileHandle) => Promise<Result>,
) =>
  withScratchFile(async (file) => {
    await writeFile(file, await readObject(ctx, key))
    return use(file)
  })
