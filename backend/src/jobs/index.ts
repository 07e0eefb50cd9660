import type { Job } from '../services/context'
import { tidyFilesJob } from '../services/media/removal'
import { expireSignInsJob } from './expire-sign-ins'

export const jobs: Job<object>[] = [expireSignInsJob, tidyFilesJob]
