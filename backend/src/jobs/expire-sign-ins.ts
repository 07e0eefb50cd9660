import { lte } from 'drizzle-orm'
import { accessTokens, mailLinks, sessions, throttles } from '../db/schema'
import { endSessions } from '../services/accounts/sessions'
import { defineJob } from '../services/context'

export const expireSignInsJob = defineJob({
  name: 'expire-sign-ins',
  schedule: '17 * * * *',
  async run(ctx) {
    const now = ctx.clock.now().toISOString()
    await endSessions(ctx, lte(sessions.expiresAt, now))
    await ctx.db.delete(accessTokens).where(lte(accessTokens.expiresAt, now))
    await ctx.db.delete(mailLinks).where(lte(mailLinks.expiresAt, now))
    await ctx.db.delete(throttles).where(lte(throttles.resetsAt, now))
  },
})
