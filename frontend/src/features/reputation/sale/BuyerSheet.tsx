import { listConversations } from '@offmarket/shared/api/conversations'
import { useState } from 'react'
import { Button, Choice, Sheet, Text } from '@/components/ui'
import { useEndpointPages } from '@/services/api'
import { BuyerOnlySwitch } from './BuyerOnlySwitch'
import { buyerOf, BuyerPicker, type Buyer } from './BuyerPicker'

const SUGGESTIONS = 3
const NOBODY = ''

interface BuyerSheetProps {
  listingId: string
  title: string
  description: string
  submitLabel: string
  initial: { buyer: Buyer | null; buyerOnly: boolean }
  saving: boolean
  onSubmit(choice: { buyerId: string | null; buyerOnly: boolean }): void
  onClose(): void
}

/** Asks who bought a listing and who keeps seeing it. */
export function BuyerSheet({ listingId, initial, onSubmit, onClose, ...sheet }: BuyerSheetProps) {
  const [buyer, setBuyer] = useState(initial.buyer)
  const [found, setFound] = useState(initial.buyer)
  const [buyerOnly, setBuyerOnly] = useState(initial.buyerOnly)
  const [searching, setSearching] = useState(false)
  // The same read as the listing's own list of conversations, so the names are there at once.
  const recent = useEndpointPages(listConversations, { query: { listingId, limit: 10 } })
  const suggested = recent.items.slice(0, SUGGESTIONS).map(buyerOf)
  const candidates =
    found && !suggested.some(({ id }) => id === found.id) ? [found, ...suggested] : suggested

  function pick(chosen: Buyer) {
    setFound(chosen)
    setBuyer(chosen)
    setSearching(false)
  }

  if (searching) {
    return (
      <Sheet title="Choose the buyer" scroll={false} onClose={() => setSearching(false)}>
        <BuyerPicker onChoose={pick} />
      </Sheet>
    )
  }
  return (
    <Sheet
      title={sheet.title}
      description={sheet.description}
      onClose={onClose}
      footer={
        <Button
          label={sheet.submitLabel}
          loading={sheet.saving}
          onPress={() => onSubmit({ buyerId: buyer?.id ?? null, buyerOnly })}
        />
      }
    >
      <Choice
        label="Who bought it?"
        look="cards"
        value={buyer?.id ?? NOBODY}
        options={[
          ...candidates.map(({ id, name }) => ({ value: id, label: name, icon: 'user' as const })),
          { value: NOBODY, label: 'Name no buyer', icon: 'userX' },
        ]}
        onChange={(chosen) => setBuyer(candidates.find(({ id }) => id === chosen) ?? null)}
      />
      <Button
        kind="ghost"
        size="small"
        icon="search"
        label="Find in all conversations"
        className="-my-2 self-start px-1"
        onPress={() => setSearching(true)}
      />
      <Text variant="small" tone="muted">
        {buyer
          ? `${buyer.name} is asked to confirm the purchase and to review you. You can correct the buyer until they confirm.`
          : 'Only a deal that its buyer confirms counts toward your level. You can name the buyer later.'}
      </Text>
      <BuyerOnlySwitch
        className="-my-2"
        listingId={listingId}
        buyer={buyer}
        value={buyerOnly}
        onChange={setBuyerOnly}
      />
    </Sheet>
  )
}
