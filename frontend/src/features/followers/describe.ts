import type { Follower } from '@offmarket/shared/api/followers'
import { formatDate } from '@/services/format'

export const originOf = ({ createdAt, cameBy }: Follower) =>
  [`Since ${formatDate(createdAt)}`, cameBy].filter(Boolean).join(' · ')

export const noteInBrief = (note: string) => note.replace(/\s+/g, ' ').replace(/^(.{60}).+/u, '$1…')
