import * as z from 'zod'

export const MAX_PAGE_SIZE = 100

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(500).optional(),
})

export type PageQuery = z.output<typeof pageQuery>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })
