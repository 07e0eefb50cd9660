import * as z from 'zod'
import { id, idParams, requiredText, text, timestamp } from '../fields'
import { claimedType, WRONG_TYPE } from '../media/formats'
import { sizeProblem } from '../media/limits'
import { DOC_TYPES, FILE_AUDIENCES, MEDIA_KINDS, UPLOAD_STATES } from '../vocabulary'
import { defineEndpoint } from './endpoint'
import { pageOf } from './page'

/** A ready file as an investor gets it. The name is neutral while the address is withheld. */
export const investorMediaSchema = z.object({
  id,
  kind: z.enum(MEDIA_KINDS),
  docType: z.enum(DOC_TYPES).nullable(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  position: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationSeconds: z.number().nullable(),
  /** Signed links for a ready photo. Videos and documents open through the link endpoints. */
  thumbnailUrl: z.string().nullable(),
  imageUrl: z.string().nullable(),
})
export type InvestorMedia = z.infer<typeof investorMediaSchema>

const mediaSchema = investorMediaSchema.extend({
  listingId: id.nullable(),
  conversationId: id.nullable(),
  audience: z.enum(FILE_AUDIENCES),
  storageKey: z.string(),
  uploadState: z.enum(UPLOAD_STATES),
  /** Why the content was refused, when `uploadState` is `failed`. */
  failure: z.string().nullable(),
  /** Whether a watermark can be put on it. */
  stampable: z.boolean(),
  createdAt: timestamp,
})
export type Media = z.infer<typeof mediaSchema>

const docTypeField = z.enum(DOC_TYPES, 'Choose deal sheet, repair estimate or other.')

export const MAX_FILE_NAME_LENGTH = 255

const newMediaSchema = z
  .object({
    /** Made by the client, so that a retry makes no second file. */
    id: id.optional(),
    kind: z.enum(MEDIA_KINDS, 'Choose photo, video or document.'),
    docType: docTypeField.nullish(),
    fileName: requiredText(MAX_FILE_NAME_LENGTH, 'Give the file a name.'),
    mimeType: text(255),
    sizeBytes: z.int('Give the size in bytes.'),
  })
  .superRefine((file, issues) => {
    const complain = (field: string, message: string) =>
      issues.addIssue({ code: 'custom', path: [field], message })
    const tooLarge = sizeProblem(file.kind, file.sizeBytes)
    if (tooLarge) complain('sizeBytes', tooLarge)
    if (!claimedType(file.kind, file)) complain('mimeType', WRONG_TYPE[file.kind])
  })
export type NewMedia = z.infer<typeof newMediaSchema>

const uploadTargetSchema = z.object({ media: mediaSchema, uploadUrl: z.string() })
export type UploadTarget = z.infer<typeof uploadTargetSchema>

const linkSchema = z.object({ url: z.string(), expiresAt: timestamp })
export type FileLink = z.infer<typeof linkSchema>

const sellerMedia = { caller: 'seller', subject: 'media' } as const
const upload = {
  ...sellerMedia,
  method: 'POST',
  body: newMediaSchema,
  response: uploadTargetSchema,
} as const

export const addListingMedia = defineEndpoint({
  ...upload,
  path: '/listings/:id/media',
  summary: 'Start an upload to a listing: PUT the bytes to uploadUrl, then confirm',
  params: idParams,
})

export const addConversationMedia = defineEndpoint({
  ...upload,
  path: '/conversations/:id/media',
  summary: 'Start the upload of a file to send in a conversation',
  params: idParams,
})

export const addProfilePhoto = defineEndpoint({
  ...upload,
  path: '/me/photo',
  summary: 'Start the upload of a profile photo, which replaces the old one once it is ready',
})

export const removeProfilePhoto = defineEndpoint({
  method: 'DELETE',
  path: '/me/photo',
  caller: 'seller',
  subject: 'account',
  summary: 'Remove the profile photo',
})

export const confirmMedia = defineEndpoint({
  ...sellerMedia,
  method: 'POST',
  path: '/media/:id/confirm',
  summary: 'Check and clean the uploaded bytes. Ask again while the file is still uploading',
  params: idParams,
  response: mediaSchema,
})

export const listListingMedia = defineEndpoint({
  ...sellerMedia,
  method: 'GET',
  path: '/listings/:id/media',
  summary: "A listing's files in order, always on one page",
  params: idParams,
  response: pageOf(mediaSchema),
})

export const arrangeListingMedia = defineEndpoint({
  ...sellerMedia,
  method: 'PATCH',
  path: '/listings/:id/media',
  summary: "Reorder a listing's files or choose its cover",
  params: idParams,
  body: z.object({
    /** These files swap places among themselves; the others stay where they are. */
    order: z.array(id).max(100).optional(),
    coverMediaId: id.optional(),
  }),
  response: pageOf(mediaSchema),
})

export const getMedia = defineEndpoint({
  ...sellerMedia,
  method: 'GET',
  path: '/media/:id',
  summary: 'One file',
  params: idParams,
  response: mediaSchema,
})

export const updateMedia = defineEndpoint({
  ...sellerMedia,
  method: 'PATCH',
  path: '/media/:id',
  summary: "Change a listing document's type or who can open it",
  params: idParams,
  body: z.object({
    docType: docTypeField.optional(),
    audience: z.enum(FILE_AUDIENCES, 'Choose audience, approved or seller.').optional(),
  }),
  response: mediaSchema,
})

export const deleteMedia = defineEndpoint({
  ...sellerMedia,
  method: 'DELETE',
  path: '/media/:id',
  summary: 'Delete a file',
  params: idParams,
})

export const getMediaLink = defineEndpoint({
  ...sellerMedia,
  method: 'GET',
  path: '/media/:id/link',
  summary: 'A 15-minute link to a ready file',
  params: idParams,
  response: linkSchema,
})

export const getMediaLinkAs = defineEndpoint({
  ...sellerMedia,
  method: 'GET',
  path: '/media/:id/link-as/:investorId',
  summary: 'A 15-minute link to your file as this investor gets it. Fetching it is not logged.',
  params: z.object({ id, investorId: id }),
  response: linkSchema,
})

export const getInvestorMedia = defineEndpoint({
  method: 'GET',
  path: '/investor/media/:id',
  caller: 'verified',
  subject: 'media',
  summary: 'One file that the investor may see, such as an attachment',
  params: idParams,
  response: investorMediaSchema,
})

export const getInvestorMediaLink = defineEndpoint({
  method: 'GET',
  path: '/investor/media/:id/link',
  caller: 'verified',
  subject: 'media',
  summary: 'A 15-minute link to a file, made out to this investor',
  params: idParams,
  response: linkSchema,
})
