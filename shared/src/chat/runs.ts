import type { Message } from './message'

/**
 * Joins two unbroken runs of messages. Null when a gap lies between them. Known messages keep their
 * identity, so that their rows are not drawn again, unless their file has been removed since.
 */
export function joinRuns(known: Message[], incoming: Message[]): Message[] | null {
  const [knownFirst, incomingFirst] = [known[0], incoming[0]]
  if (!knownFirst || !incomingFirst) return knownFirst ? known : incoming

  const offset = incomingFirst.seq - knownFirst.seq
  if (offset > known.length || offset + incoming.length < 0) return null

  const middle = incoming.map((message, i) => {
    const held = known[offset + i]
    const same = held?.id === message.id && held.attachment?.kind === message.attachment?.kind
    return same ? held : message
  })
  return known.slice(0, Math.max(0, offset)).concat(middle, known.slice(offset + incoming.length))
}
