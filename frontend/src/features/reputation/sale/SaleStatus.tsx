import { changeSale, getSale, type Sale } from '@offmarket/shared/api/sales'
import { router } from 'expo-router'
import { useState } from 'react'
import { IconButton, IconTile, ListRow, QueryView, RowGroup, Skeleton } from '@/components/ui'
import { setEndpointData, useEndpoint, useEndpointMutation } from '@/services/api'
import { formatDate } from '@/services/format'
import { toast } from '@/services/toast'
import { BuyerOnlySwitch } from './BuyerOnlySwitch'
import { BuyerSheet } from './BuyerSheet'

function SaleRows({ sale }: { sale: Sale }) {
  const { listingId, buyerId, buyerName, buyerOnly, confirmedAt } = sale
  const params = { id: listingId }
  const buyer = buyerId && buyerName ? { id: buyerId, name: buyerName } : null
  const [editing, setEditing] = useState(false)
  const change = useEndpointMutation(changeSale, {
    invalidates: ['listings', 'access', 'invites'],
    onSuccess(changed) {
      setEndpointData(getSale, { params }, changed)
      setEditing(false)
      toast.success('Sale updated')
    },
  })
  const edit = () => setEditing(true)
  const openBuyer = () => router.push(`/investor/${buyerId}`)

  if (confirmedAt) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile name="handshake" tone="good" />}
          title={`Sold to ${buyerName}`}
          subtitle={`Buyer-confirmed on ${formatDate(confirmedAt)}`}
          onPress={openBuyer}
        />
        <BuyerOnlySwitch
          listingId={listingId}
          buyer={buyer}
          value={buyerOnly}
          disabled={change.isPending}
          onChange={(value) => change.mutate({ params, body: { buyerOnly: value } })}
        />
      </RowGroup>
    )
  }
  return (
    <>
      <RowGroup>
        {buyer ? (
          <ListRow
            leading={<IconTile name="hourglass" tone="caution" />}
            title={`Sold to ${buyer.name}`}
            label={`Sold to ${buyer.name}. Correct the buyer`}
            subtitle="Waiting for them to confirm. Until then you can correct the buyer."
            action={<IconButton label={`About ${buyer.name}`} icon="user" onPress={openBuyer} />}
            onPress={edit}
          />
        ) : (
          <ListRow
            leading={<IconTile name="userPlus" />}
            title="Name the buyer"
            subtitle="Once they confirm, this deal counts toward your level."
            onPress={edit}
          />
        )}
      </RowGroup>
      {editing && (
        <BuyerSheet
          listingId={listingId}
          title={buyer ? 'Correct the buyer' : 'Name the buyer'}
          description={`You marked this listing sold on ${formatDate(sale.soldAt)}.`}
          submitLabel="Save buyer"
          initial={{ buyer, buyerOnly }}
          saving={change.isPending}
          onSubmit={(body) => change.mutate({ params, body })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  )
}

/** For a sold listing: its buyer, and whether they have confirmed. */
export function SaleStatus({ listingId }: { listingId: string }) {
  const sale = useEndpoint(getSale, { params: { id: listingId } })
  return (
    <QueryView query={sale} skeleton={<Skeleton className="h-20 rounded-card" />}>
      {(data) => <SaleRows sale={data} />}
    </QueryView>
  )
}
