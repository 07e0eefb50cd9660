import { listConversations } from '@offmarket/shared/api/conversations'
import { SwitchRow } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import type { Buyer } from './BuyerPicker'

function effectInWords(buyer: Buyer | null, buyerOnly: boolean, neverWrote: boolean) {
  if (buyer && neverWrote) {
    const others = buyerOnly ? 'Nor does any other investor.' : 'Those who wrote about it still do.'
    return `${buyer.name} has no conversation on this listing, so does not see it once it is sold. ${others}`
  }
  if (!buyerOnly) return 'While this is off, others who wrote about it see it too.'
  return buyer ? 'No other investor sees it.' : 'With no buyer named, no investor sees it.'
}

interface BuyerOnlySwitchProps {
  listingId: string
  buyer: Buyer | null
  value: boolean
  onChange(value: boolean): void
  disabled?: boolean
  className?: string
}

export function BuyerOnlySwitch({ listingId, buyer, ...row }: BuyerOnlySwitchProps) {
  const theirs = useEndpoint(
    listConversations,
    { query: { listingId, investorId: buyer?.id, limit: 1 } },
    { enabled: buyer !== null },
  )
  return (
    <SwitchRow
      {...row}
      title="Only the buyer sees it"
      subtitle={effectInWords(buyer, row.value, theirs.data?.items.length === 0)}
    />
  )
}
