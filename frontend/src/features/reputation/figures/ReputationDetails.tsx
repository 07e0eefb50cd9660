import { getReputation } from '@offmarket/shared/api/reputation'
import { HOW_COMPUTED } from '@offmarket/shared/reputation/wording'
import { QueryView, Section, Skeleton } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { Explained } from './Explained'
import { LevelCard, LevelLadder } from './Level'
import { TrackRecord } from './TrackRecord'

const skeleton = (
  <>
    <Skeleton className="h-72 rounded-card" />
    <Skeleton className="h-52 rounded-card" />
  </>
)

export function ReputationDetails() {
  // Answer figures move with the clock and with each chat, neither of which is announced.
  const query = useEndpoint(getReputation, undefined, { staleTime: 0 })
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(reputation) => (
        <>
          <Explained title="Level" methods={{ Level: HOW_COMPUTED.level }}>
            <LevelCard reputation={reputation} />
          </Explained>
          <TrackRecord reputation={reputation} />
          <Section title="All levels">
            <LevelLadder current={reputation.level} />
          </Section>
        </>
      )}
    </QueryView>
  )
}
