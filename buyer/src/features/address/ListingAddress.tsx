import { askForAddress, type InvestorListing } from '@offmarket/shared/api/access'
import { areaOf } from '@offmarket/shared/listings/area'
import { Hourglass, KeyRound, Lock, MapPin } from 'lucide-react'
import { Button, Card, Notice } from '@/components'
import { useEndpointMutation } from '@/services/api'

function AddressRequest({ listing: { id, approval, sellerName } }: { listing: InvestorListing }) {
  const ask = useEndpointMutation(askForAddress)
  if (approval === 'asked') {
    return (
      <Notice icon={Hourglass}>
        You asked for the address. It shows here as soon as {sellerName} approves.
      </Notice>
    )
  }
  if (approval === 'declined') {
    return (
      <Notice tone="muted" icon={Lock}>
        {sellerName} is not sharing the address with you for now.
      </Notice>
    )
  }
  return (
    <>
      <Button
        kind="outline"
        small
        icon={KeyRound}
        busy={ask.isPending}
        onClick={() => ask.mutate({ params: { id } })}
      >
        Ask for the address
      </Button>
      <Notice tone="bad">{ask.error?.message}</Notice>
    </>
  )
}

export function ListingAddress({ listing }: { listing: InvestorListing }) {
  const { addressWithheld, addressLine } = listing
  const area = areaOf(listing)
  const Icon = addressWithheld ? Lock : MapPin
  return (
    <Card>
      <div className="flex gap-3">
        <Icon size={20} className="mt-0.5 shrink-0 text-accent" />
        <div className="min-w-0">
          <p className="font-heading text-subtitle font-bold text-heading">{addressLine ?? area}</p>
          <p className="text-small text-muted">
            {addressWithheld
              ? 'The seller gives the street address to investors they approve.'
              : area}
          </p>
        </div>
      </div>
      {addressWithheld && <AddressRequest listing={listing} />}
    </Card>
  )
}
