/** Money is integer cents everywhere; people type and read whole dollars. */

export const MAX_PRICE_CENTS = 100_000_000 * 100

export const PRICE_PROBLEMS = {
  unreadable: 'Enter an amount like 250,000 or 250k.',
  ambiguous: 'This could mean two amounts. Type it like 250,000 or 1.2m.',
  cents: 'Use whole dollars, like 250,000.',
  negative: 'Enter an amount of $0 or more.',
  tooHigh: 'Enter at most $100,000,000.',
} as const

export const formatCount = (count: number): string => count.toLocaleString('en-US')

export function formatMoney(cents: number): string {
  const dollars = Math.round(cents / 100)
  return `${dollars < 0 ? '-' : ''}$${formatCount(Math.abs(dollars))}`
}

const AMOUNT =
  /^(?:usd|us)? ?\$? ?([\d.,][\d.,' ]*)(k|thousand|m|mm|mil|million)? ?(?:\$|usd|dollars)?$/
const PLAIN = /^(\d*)(?:\.(\d*))?$/
const GROUPED = /^([1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d*))?$/
const GROUPED_BY_DOTS = /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/
/** 250 dollars in one country and 250,000 in the next. */
const ONE_DOT_GROUP = /^[1-9]\d{0,2}\.\d{3}$/

export type ParsedPrice = { cents: number | null } | { problem: string }

/** Reads a price as people type it: `250000`, `$250,000`, `250k`, `1.2m`. Blank is no price. */
export function parsePrice(typed: string): ParsedPrice {
  const tidy = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()
  if (!tidy) return { cents: null }
  if (/^\$? ?[-−]/.test(tidy)) return { problem: PRICE_PROBLEMS.negative }

  const [, figures = '', unit = ''] = AMOUNT.exec(tidy) ?? []
  const number = figures.trim()
  if (!/\d/.test(number)) return { problem: PRICE_PROBLEMS.unreadable }

  const zeros = !unit ? 0 : unit.startsWith('m') ? 6 : 3
  const parts = GROUPED.exec(number) ?? GROUPED_BY_DOTS.exec(number) ?? PLAIN.exec(number)
  // "1.250m" has one reading only: the other would be past the limit.
  if (!parts || (zeros < 6 && ONE_DOT_GROUP.test(number))) {
    return { problem: PRICE_PROBLEMS.ambiguous }
  }

  // The point moves in the text, since 1.1 * 1000 is not whole in floating point.
  const [, whole = '', fraction = ''] = parts
  if (/[1-9]/.test(fraction.slice(zeros))) return { problem: PRICE_PROBLEMS.cents }
  const cents = Number(whole.replace(/\D/g, '') + fraction.slice(0, zeros).padEnd(zeros, '0')) * 100
  return cents > MAX_PRICE_CENTS ? { problem: PRICE_PROBLEMS.tooHigh } : { cents }
}
