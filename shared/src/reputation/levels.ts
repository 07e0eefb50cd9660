export const LEVELS = ['new', 'established', 'trusted', 'top'] as const
export type Level = (typeof LEVELS)[number]

export const LEVEL_LABELS: Record<Level, string> = {
  new: 'New seller',
  established: 'Established',
  trusted: 'Trusted',
  top: 'Top seller',
}

/** What a level rests on. Each counts a person once, so that one friend cannot supply it. */
export interface Merits {
  reviewerCount: number
  confirmingBuyerCount: number
  /** The mean of each investor's latest rating, to one decimal. */
  reviewerRating: number
}

const LEVEL_THRESHOLDS: Record<Level, Merits> = {
  new: { reviewerCount: 0, confirmingBuyerCount: 0, reviewerRating: 0 },
  established: { reviewerCount: 3, confirmingBuyerCount: 1, reviewerRating: 4 },
  trusted: { reviewerCount: 8, confirmingBuyerCount: 3, reviewerRating: 4.3 },
  top: { reviewerCount: 20, confirmingBuyerCount: 10, reviewerRating: 4.6 },
}

const MERITS = ['reviewerCount', 'confirmingBuyerCount', 'reviewerRating'] as const

export const levelOf = (merits: Merits): Level =>
  LEVELS.filter((level) =>
    MERITS.every((merit) => merits[merit] >= LEVEL_THRESHOLDS[level][merit]),
  ).at(-1) ?? 'new'

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`

const WORDS: Record<keyof Merits, { label: string; gap(have: number, need: number): string }> = {
  reviewerCount: {
    label: 'Investors who wrote a review',
    gap: (have, need) => `A review from ${counted(need - have, 'more investor')}`,
  },
  confirmingBuyerCount: {
    label: 'Buyers who confirmed a deal',
    gap: (have, need) => `A deal confirmed by ${counted(need - have, 'more buyer')}`,
  },
  reviewerRating: {
    label: 'Rating, each investor counted once',
    gap: (_, need) => `A rating of ${need.toFixed(1)} or higher`,
  },
}

export interface Requirement {
  merit: keyof Merits
  label: string
  have: number
  need: number
  /** What is still missing, in words. Null once it is met. */
  missing: string | null
}

/** The level above the present one with each of its requirements, or null at the top. */
export function nextLevel(merits: Merits): { level: Level; requirements: Requirement[] } | null {
  const level = LEVELS[LEVELS.indexOf(levelOf(merits)) + 1]
  if (!level) return null
  const requirements = MERITS.map((merit) => {
    const [have, need] = [merits[merit], LEVEL_THRESHOLDS[level][merit]]
    const { label, gap } = WORDS[merit]
    return { merit, label, have, need, missing: have >= need ? null : gap(have, need) }
  })
  return { level, requirements }
}

export function describeThreshold(level: Level) {
  if (level === 'new') return 'Where every seller starts.'
  const { reviewerCount, confirmingBuyerCount, reviewerRating } = LEVEL_THRESHOLDS[level]
  return (
    `Reviews from ${counted(reviewerCount, 'investor')}, ` +
    `${counted(confirmingBuyerCount, 'confirming buyer')} and a rating of ${reviewerRating.toFixed(1)}.`
  )
}
