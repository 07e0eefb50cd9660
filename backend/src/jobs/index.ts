import { linkExpiredJob } from '../services/access/expiry'
import type { Job } from '../services/context'
import { placePinJob } from '../services/listings/pin'
import { tidyFilesJob } from '../services/media/removal'
import { expireSignInsJob } from './expire-sign-ins'
import { announceListingJob } from '../services/followers/announce'
import { mailUnreadJob } from './mail-unread'

export const jobs: Job<object>[] = [linkExpiredJob, 
  mailUnreadJob,
  announceListingJob,
  expireSignInsJob,
  placePinJob,
  tidyFilesJob,
]
