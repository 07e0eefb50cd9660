import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3'
import { randomUUID } from 'node:crypto'

/** The settings for an empty bucket in the store that TEST_S3_ENDPOINT names. */
export async function createBucket() {
  const [bucket, endpoint] = [`test-${randomUUID()}`, process.env.TEST_S3_ENDPOINT!]
  const client = new S3Client({ endpoint, region: 'us-east-1', forcePathStyle: true })
  await client.send(new CreateBucketCommand({ Bucket: bucket }))
  return { S3_BUCKET: bucket, S3_ENDPOINT: endpoint }
}
