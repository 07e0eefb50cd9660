import { getAnnouncement } from '@offmarket/shared/api/followers'
import { SwitchRow } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { countOf } from '@/services/format'

interface PublishMailChoiceProps {
  listingId: string
  /** Those whom this publishing will except. */
  unticked?: string[]
  quiet: boolean
  onChange: (quiet: boolean) => void
}

export function PublishMailChoice({
  listingId,
  unticked = [],
  quiet,
  onChange,
}: PublishMailChoiceProps) {
  const ids = useEndpoint(
    getAnnouncement,
    { params: { id: listingId } },
    { staleTime: 0, persist: false },
  ).data?.investorIds
  const left = new Set(unticked)
  const count = ids?.filter((id) => !left.has(id)).length
  if (count === 0) return null
  return (
    <SwitchRow
      icon={quiet ? 'bellOff' : 'mail'}
      title={`E-mail ${count ? countOf(count, 'follower') : 'followers who can see it'}`}
      subtitle={
        quiet
          ? 'Publishing quietly. They find it when they next look.'
          : 'One e-mail with the town and price, never the address.'
      }
      value={!quiet}
      onChange={(mail) => onChange(!mail)}
    />
  )
}
