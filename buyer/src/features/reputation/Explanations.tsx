import { describeThreshold, LEVEL_LABELS, LEVELS } from '@offmarket/shared/reputation/levels'
import { HOW_COMPUTED } from '@offmarket/shared/reputation/wording'
import { Dialog } from '@/components'

const ENTRIES = [
  ['Rating', HOW_COMPUTED.rating],
  ['Deals closed', HOW_COMPUTED.dealsClosed],
  ['Buyer-confirmed', HOW_COMPUTED.dealsConfirmed],
  ['Answer rate', HOW_COMPUTED.answerRate],
  ['Answer time', HOW_COMPUTED.answerTime],
  ['Last 12 months', HOW_COMPUTED.months],
  ['Member since', HOW_COMPUTED.memberSince],
  ['Last active', HOW_COMPUTED.lastActive],
  ['Levels', HOW_COMPUTED.level],
  ...LEVELS.map((level) => [LEVEL_LABELS[level], describeThreshold(level)]),
]

export function Explanations({ onClose }: { onClose(): void }) {
  return (
    <Dialog title="How these are computed" onClose={onClose}>
      <dl className="flex flex-col gap-3 text-small">
        {ENTRIES.map(([name, words]) => (
          <div key={name}>
            <dt className="font-semibold text-heading">{name}</dt>
            <dd>{words}</dd>
          </div>
        ))}
      </dl>
    </Dialog>
  )
}
