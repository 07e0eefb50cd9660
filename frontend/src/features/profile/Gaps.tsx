import type { Seller } from '@offmarket/shared/api/people'
import { router } from 'expo-router'
import { Button, ButtonRow, Divider, Text } from '@/components/ui'

const PROMPT = {
  kind: 'outline',
  size: 'small',
  className: 'grow px-3',
  onPress: () => router.push('/edit-profile'),
} as const

/** Asks for a missing photo or bio, until the first review speaks for the seller. */
export function Gaps({ seller: { photoUrl, bio, reviewCount } }: { seller: Seller }) {
  if ((photoUrl && bio) || reviewCount > 0) return null
  return (
    <>
      <Divider />
      <Text variant="small" tone="muted">
        Investors see this before they write to you. Show them who you are.
      </Text>
      <ButtonRow>
        {!photoUrl && <Button {...PROMPT} icon="camera" label="Add a photo" text="Add photo" />}
        {!bio && <Button {...PROMPT} icon="pencil" label="Add a bio" text="Add bio" />}
      </ButtonRow>
    </>
  )
}
