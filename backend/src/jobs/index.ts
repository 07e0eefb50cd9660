import type { Job } from '../services/context'
import { expireSignInsJob } from './expire-sign-ins'

export const jobs: Job<object>[] = [
  expireSignInsJob,
]
