import { mailUnread } from '../services/chat/unread'
import { defineJob } from '../services/context'

/** One sweep a minute, where a job for each message would cost more than storing it. */
export const mailUnreadJob = defineJob({
  name: 'mail-unread',
  schedule: '* * * * *',
  retryLimit: 0,
  run: mailUnread,
})
