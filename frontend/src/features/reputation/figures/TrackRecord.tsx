import type { Reputation } from '@offmarket/shared/api/reputation'
import {
  ANSWER_HOURS,
  ANSWER_WINDOW_DAYS,
  MIN_CONVERSATIONS,
  MONTHS_SHOWN,
} from '@offmarket/shared/reputation/figures'
import {
  describeAnswerTime,
  describeLastActive,
  HOW_COMPUTED,
} from '@offmarket/shared/reputation/wording'
import { FigureStrip, ListRow, RowGroup, type Figure } from '@/components/ui'
import { formatMonth } from '@/services/format'
import { Explained } from './Explained'
import { MonthChart } from './MonthChart'
import { RatingCard } from './Rating'

function answerFigures({ conversations, rate, medianSeconds }: Reputation['answers']): Figure[] {
  const tooFew = `${conversations} of ${MIN_CONVERSATIONS} conversations needed`
  return [
    {
      label: 'Answer rate',
      value: rate === null ? '–' : `${rate}%`,
      caption: rate === null ? tooFew : `Within ${ANSWER_HOURS} hours`,
    },
    {
      label: 'Answer time',
      value: medianSeconds === null ? '–' : describeAnswerTime(medianSeconds),
      caption: rate === null ? tooFew : `Median, ${ANSWER_WINDOW_DAYS} days`,
    },
  ]
}

/** The figures that the seller and investors both see. */
export function TrackRecord({ reputation }: { reputation: Reputation }) {
  const { dealsClosed, dealsConfirmed, answers, months, memberSince, lastActiveAt } = reputation
  return (
    <>
      <Explained title="Rating" methods={{ Rating: HOW_COMPUTED.rating }}>
        <RatingCard reputation={reputation} />
      </Explained>
      <Explained
        title="Deals"
        methods={{ Closed: HOW_COMPUTED.dealsClosed, Confirmed: HOW_COMPUTED.dealsConfirmed }}
      >
        <FigureStrip
          figures={[
            { label: 'Closed', value: dealsClosed.toLocaleString('en-US'), caption: 'Marked sold' },
            {
              label: 'Confirmed',
              value: dealsConfirmed.toLocaleString('en-US'),
              caption: 'By their buyer',
              tone: dealsConfirmed > 0 ? 'good' : undefined,
            },
          ]}
        />
      </Explained>
      <Explained
        title={`Last ${MONTHS_SHOWN} months`}
        methods={{ 'By month': HOW_COMPUTED.months }}
      >
        <MonthChart months={months} />
      </Explained>
      <Explained
        title="Activity"
        methods={{
          'Answer rate': HOW_COMPUTED.answerRate,
          'Answer time': HOW_COMPUTED.answerTime,
          'Member since': HOW_COMPUTED.memberSince,
          'Last active': HOW_COMPUTED.lastActive,
        }}
      >
        <FigureStrip figures={answerFigures(answers)} />
        <RowGroup>
          <ListRow title="Member since" value={formatMonth(memberSince)} />
          <ListRow title="Last active" value={describeLastActive(lastActiveAt, new Date())} />
        </RowGroup>
      </Explained>
    </>
  )
}
