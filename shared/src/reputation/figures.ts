export const ANSWER_HOURS = 24
export const ANSWER_WINDOW_DAYS = 90
export const MIN_CONVERSATIONS = 3
/** From this many conversations on, the answer figures are reused for `KEPT_MINUTES`. */
export const BUSY_CONVERSATIONS = 200
export const KEPT_MINUTES = 10
export const MONTHS_SHOWN = 12

/** Rounds half up to one decimal in whole numbers, where 4.35 is not 4.3499... It is 0 for none. */
export const meanRating = (stars: number, count: number) =>
  count === 0 ? 0 : Math.floor((20 * stars + count) / (2 * count)) / 10
