/** What runs on the worker threads. Each task loads only the libraries that it needs. */
import { isAccepted, WRONG_TYPE } from '@offmarket/shared/media/formats'
import { fstatSync, readSync, writeFileSync } from 'node:fs'
import { detectType } from './detect'
import {
  Refusal,
  type CleanFile,
  type CleanResult,
  type CleanTask,
  type StampTask,
} from './protocol'

const PDF = 'application/pdf'

function readWhole(descriptor: number): Buffer {
  const bytes = Buffer.alloc(fstatSync(descriptor).size)
  readSync(descriptor, bytes, { position: 0 })
  return bytes
}

async function cleanFile({ input, output, kind, claimedType }: CleanTask): Promise<CleanFile> {
  if (kind === 'video') return (await import('./video')).cleanVideo(input, output)

  const bytes = readWhole(input)
  const mimeType = await detectType(bytes, claimedType)
  if (!mimeType || !isAccepted(kind, mimeType)) {
    const cause = kind === 'document' ? "This file's content does not match its name. " : ''
    throw new Refusal(cause + WRONG_TYPE[kind])
  }

  if (mimeType.startsWith('image/')) {
    const { cleanImage } = await import('./image')
    const { jpeg, ...facts } = await cleanImage(bytes, mimeType, kind)
    writeFileSync(output, jpeg)
    return { ...facts, mimeType: 'image/jpeg', rewritten: true, stampable: true }
  }
  const stampable = mimeType === PDF && (await (await import('./pdf')).canStampPdf(bytes))
  return { mimeType, rewritten: false, stampable }
}

export async function clean(task: CleanTask): Promise<CleanResult> {
  try {
    return await cleanFile(task)
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.message }
    throw error
  }
}

export async function stamp({ input, mimeType, name, date }: StampTask): Promise<Uint8Array> {
  const { watermarkSheet } = await import('./watermark')
  const sheet = watermarkSheet(name, date)
  if (mimeType === PDF) return (await import('./pdf')).stampPdf(readWhole(input), sheet)
  return (await import('./image')).stampImage(readWhole(input), sheet)
}
