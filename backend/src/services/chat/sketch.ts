/**
 * A sketch is a Bloom filter of the runs of up to four characters in some messages. A search whose
 * bits are not all set cannot match them. Stored sketches depend on every detail here: a change
 * needs a migration that empties them and resets `conversations.sketched_seq`.
 */

/** Small enough for a row to stay in its page, uncompressed. */
const SKETCH_BYTES = 1536
const LONGEST_RUN = 4
const MAX_PROBES = 24

/** Joins every pair of letters that a database's `lower` may, whatever its locale. */
const fold = (text: string) => text.toLowerCase().toUpperCase().replaceAll('\u0307', '')

function eachRun(text: string, visit: (bit: number, length: number) => void) {
  const folded = fold(text)
  for (let start = 0; start < folded.length; start++) {
    let hash = 0x811c9dc5
    for (let length = 1; length <= LONGEST_RUN && start + length <= folded.length; length++) {
      hash = Math.imul(hash ^ folded.charCodeAt(start + length - 1), 0x9e3779b1)
      hash ^= hash >>> 15
      visit((hash >>> 0) % (SKETCH_BYTES * 8), length)
    }
  }
}

/** Bits are numbered as PostgreSQL's `get_bit` numbers those of a `bytea`. */
export function sketchOf(bodies: string[]): Buffer {
  const sketch = Buffer.alloc(SKETCH_BYTES)
  const set = (bit: number) => (sketch[bit >> 3] = (sketch[bit >> 3] ?? 0) | (1 << (bit & 7)))
  for (const body of bodies) eachRun(body, set)
  return sketch
}

/** Bits that the sketch of any matching message has. Long runs are the rarest, so they go first. */
export function probesFor(search: string): number[] {
  const runs: { bit: number; length: number }[] = []
  eachRun(search, (bit, length) => runs.push({ bit, length }))
  const bits = runs.sort((a, b) => b.length - a.length).map(({ bit }) => bit)
  return [...new Set(bits)].slice(0, MAX_PROBES)
}
