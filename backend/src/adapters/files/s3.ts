import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3'
import { Upload } from '@aws-sdk/lib-storage'
import type { IncomingMessage } from 'node:http'
import type { FileStore } from './store'

export interface S3Location {
  bucket: string
  /** For a store other than Amazon's. */
  endpoint?: string
}

/** Credentials come from the usual AWS variables. */
export function s3FileStore({ bucket: Bucket, endpoint }: S3Location): FileStore {
  const client = new S3Client({
    endpoint,
    region: process.env.AWS_REGION ?? process.env.AWS_DEFAULT_REGION ?? 'us-east-1',
    forcePathStyle: endpoint !== undefined,
    // Many compatible stores do not know Amazon's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A paused video holds its connection, so the default of 50 would starve other requests.
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 15_000,
      httpAgent: { maxSockets: 1_000 },
      httpsAgent: { maxSockets: 1_000 },
    },
  })

  return {
    async put(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 2 }).done()
    },
    async get(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range }))
        // From here the reader sets the pace, and it may be slow.
        const bytes = Body as IncomingMessage
        bytes.socket?.setTimeout(0)
        return bytes
      } catch (error) {
        if (error instanceof NoSuchKey) return null
        throw error
      }
    },
    async delete(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }))
    },
    async *list(Prefix) {
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        for (const { Key } of page.Contents ?? []) if (Key) yield Key
      }
    },
  }
}
