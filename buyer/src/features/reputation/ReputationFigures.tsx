import type { Reputation } from '@offmarket/shared/api/reputation'
import { ANSWER_HOURS, MIN_CONVERSATIONS } from '@offmarket/shared/reputation/figures'
import {
  describeAnswerTime,
  describeLastActive,
  describeReviews,
} from '@offmarket/shared/reputation/wording'
import { Info } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, FigureTile, FigureTiles } from '@/components'
import { formatDate } from '@/services/dates'
import { Explanations } from './Explanations'

interface Props {
  reputation: Reputation
  /** Further tiles for the same grid. */
  children: ReactNode
}

export function ReputationFigures({ reputation, children }: Props) {
  const { ratingAvg, reviewCount, dealsClosed, dealsConfirmed, answers } = reputation
  const [explaining, setExplaining] = useState(false)
  const tooFew = answers.rate === null ? `Shown from ${MIN_CONVERSATIONS} conversations` : null
  const lastActive = describeLastActive(reputation.lastActiveAt, new Date()).toLowerCase()
  return (
    <div className="flex flex-col gap-2">
      <FigureTiles>
        <FigureTile
          label="Rating"
          value={reviewCount > 0 ? ratingAvg.toFixed(1) : '–'}
          caption={describeReviews(reputation)}
        />
        <FigureTile
          label="Deals closed"
          value={String(dealsClosed)}
          caption={`${dealsConfirmed} buyer-confirmed`}
        />
        <FigureTile
          label="Answer rate"
          value={answers.rate === null ? '–' : `${answers.rate}%`}
          caption={tooFew ?? `Within ${ANSWER_HOURS} hours`}
        />
        <FigureTile
          label="Answer time"
          value={answers.medianSeconds === null ? '–' : describeAnswerTime(answers.medianSeconds)}
          caption={tooFew ?? 'Median, to the first answer'}
        />
        {children}
      </FigureTiles>
      <p className="mt-1 text-center text-caption text-muted">
        Member since {formatDate(reputation.memberSince)} · Last active {lastActive}
      </p>
      <Button kind="ghost" small icon={Info} onClick={() => setExplaining(true)}>
        How these are computed
      </Button>
      {explaining && <Explanations onClose={() => setExplaining(false)} />}
    </div>
  )
}
