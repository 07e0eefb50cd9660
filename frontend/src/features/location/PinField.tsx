import type { Listing } from '@offmarket/shared/api/listings'
import { pinText } from '@offmarket/shared/listings/form'
import { useState } from 'react'
import { View } from 'react-native'
import { Button, FieldError, IconButton, ListRow, RowGroup, Text } from '@/components/ui'
import { currentPosition } from '@/services/location'

const PROBLEMS = {
  denied: 'Location is off for this app, so the pin will come from the address.',
  unavailable: 'No position came. Step outside and try again, or leave the pin to the address.',
  imprecise: 'This device gave only a rough position. Turn on precise location and try again.',
}

export function describePin({ lat, lng, pinSource, pinApproximate }: Listing): string {
  if (lat === null || lng === null) return 'No pin'
  if (pinApproximate) return 'Approximate pin, for the area only'
  return `${pinSource === 'device' ? 'Pinned on site' : 'Pinned by address'} at ${pinText({ lat, lng })}`
}

interface PinFieldProps {
  /** The seller's own pin as text, or empty. */
  value: string
  onChange(value: string): void
}

export function PinField({ value, onChange }: PinFieldProps) {
  const [locating, setLocating] = useState(false)
  const [problem, setProblem] = useState<string>()

  async function pinHere() {
    setProblem(undefined)
    setLocating(true)
    const position = await currentPosition()
    setLocating(false)
    if ('pin' in position) onChange(pinText(position.pin))
    else setProblem(PROBLEMS[position.problem])
  }

  if (value) {
    const remove = (
      <IconButton label="Remove pin" icon="x" tone="muted" onPress={() => onChange('')} />
    )
    return (
      <RowGroup>
        <ListRow icon="mapPin" title="Pinned on site" subtitle={value} action={remove} />
      </RowGroup>
    )
  }
  return (
    <View className="gap-1.5">
      <Button
        kind="outline"
        size="small"
        icon="mapPin"
        label="I'm at the property"
        loading={locating}
        onPress={pinHere}
        className="self-start"
      />
      <FieldError message={problem} />
      {!problem && (
        <Text variant="caption">
          Optional. Pins where you stand. Otherwise the pin comes from the address.
        </Text>
      )}
    </View>
  )
}
