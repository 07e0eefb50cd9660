import { linkExpiredJob } from '../services/access/expiry'
import { eraseSellerJob } from '../services/accounts/deletion'
import type { Job } from '../services/context'
import { placePinJob } from '../services/listings/pin'
import { tidyFilesJob } from '../services/media/removal'
import { expireSignInsJob } from './expire-sign-ins'
import { announceListingJob } from '../services/followers/announce'
import { mailUnreadJob } from './mail-unread'
import { sketchMessagesJob } from './sketch-messages'

export const jobs: Job<object>[] = [
  linkExpiredJob,
  mailUnreadJob,
  announceListingJob,
  expireSignInsJob,
  eraseSellerJob,
  placePinJob,
  sketchMessagesJob,
  tidyFilesJob,
]
