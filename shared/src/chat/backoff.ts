const FIRST_DELAY_MS = 250
const LONGEST_DELAY_MS = 10_000

/** Doubles with each failure. The jitter keeps clients from returning all at once after a restart. */
export const backoffDelay = (failures: number): number =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (0.5 + Math.random() / 2)

export type Timer = ReturnType<typeof setTimeout>
