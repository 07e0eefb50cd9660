/**
 * The items named in `order` swap places among themselves, and the others stay where they are. So
 * an order made on a device that has not heard of a new or deleted file still applies.
 */
export function reordered<Item extends { id: string }>(items: Item[], order: string[]): Item[] {
  const moving = [...new Set(order)].flatMap((id) => items.filter((item) => item.id === id))
  const queue = [...moving]
  return items.map((item) => (moving.includes(item) ? (queue.shift() ?? item) : item))
}
