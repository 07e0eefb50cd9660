import { getFollower } from '@offmarket/shared/api/followers'
import { useState } from 'react'
import { ListRow, RowGroup } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { FollowerSheet } from './FollowerSheet'

/** For an investor's own screen. Draws nothing for one who does not follow. */
export function FollowerDetails({ investorId }: { investorId: string }) {
  const { data: follower, error } = useEndpoint(getFollower, { params: { investorId } })
  const [editing, setEditing] = useState(false)
  if (!follower || error) return null
  return (
    <>
      <RowGroup>
        <ListRow
          icon="userCheck"
          title="Follows you"
          label="Note and lists"
          subtitle={follower.note || 'Add a note, or put them in a list'}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && <FollowerSheet follower={follower} onClose={() => setEditing(false)} />}
    </>
  )
}
