import { uuid } from 'drizzle-orm/pg-core'
import { investors, sellers } from './people'

export const sellerRef = () =>
  uuid()
    .notNull()
    .references(() => sellers.id)

export const investorRef = () =>
  uuid()
    .notNull()
    .references(() => investors.id)
