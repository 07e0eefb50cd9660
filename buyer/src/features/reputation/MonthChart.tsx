import type { Reputation } from '@offmarket/shared/api/reputation'
import { counted } from '@offmarket/shared/reputation/levels'
import { describeMonth } from '@offmarket/shared/reputation/wording'
import clsx from 'clsx'
import { Card } from '@/components'

const BAR_HEIGHT = 64

const SERIES = [
  { key: 'reviews', label: 'Reviews', color: 'bg-accent' },
  { key: 'deals', label: 'Deals', color: 'bg-good' },
] as const

/** One row of bars for each series, on one scale, so that colour is not what tells them apart. */
export function MonthChart({ months }: Pick<Reputation, 'months'>) {
  const tallest = Math.max(1, ...months.flatMap(({ reviews, deals }) => [reviews, deals]))
  const summary = months.map(
    ({ month, reviews, deals }) =>
      `${describeMonth(month, 'long')}: ${counted(reviews, 'review')}, ${counted(deals, 'deal')}`,
  )
  return (
    <Card>
      <div
        role="img"
        aria-label={summary.join('. ')}
        className="flex flex-col gap-2 whitespace-nowrap"
      >
        {SERIES.map(({ key, label, color }) => (
          <div key={key}>
            <p className="text-small font-semibold text-heading">
              {label} · {months.reduce((sum, month) => sum + month[key], 0).toLocaleString('en-US')}
            </p>
            <div className="grid grid-cols-12 items-end gap-1 border-b border-divider">
              {months.map((month) => (
                <div key={month.month} className="text-center text-label text-muted">
                  {month[key] || ''}
                  <div
                    className={clsx('rounded-t', color)}
                    style={{ height: Math.ceil((BAR_HEIGHT * month[key]) / tallest) }}
                  />
                </div>
              ))}
            </div>
          </div>
        ))}
        {/* Every other month is named, since twelve names do not fit a small phone. */}
        <div className="grid grid-cols-12 justify-items-center gap-1 text-label text-muted">
          {months.map(({ month }, index) => (
            <span key={month}>{index % 2 === 1 && describeMonth(month, 'short')}</span>
          ))}
        </div>
      </div>
    </Card>
  )
}
