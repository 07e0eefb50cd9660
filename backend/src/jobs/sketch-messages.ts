import { sketchMessages } from '../services/chat/search'
import { defineJob } from '../services/context'

export const sketchMessagesJob = defineJob({
  name: 'sketch-messages',
  schedule: '*/5 * * * *',
  retryLimit: 0,
  run: sketchMessages,
})
