import { join } from 'node:path'
import { diskFileStore } from './disk'
import type { S3Location } from './s3'
import type { FileStore } from './store'

/** The S3 client is large, so it is loaded only where it is used. */
export async function openFileStore(dataDir: string, s3?: S3Location): Promise<FileStore> {
  if (!s3) return diskFileStore(join(dataDir, 'files'))
  const { s3FileStore } = await import('./s3')
  return s3FileStore(s3)
}
