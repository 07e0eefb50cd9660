import { router } from 'expo-router'
import type { ComponentProps } from 'react'
import { Button } from '@/components/ui'

type Look = Pick<ComponentProps<typeof Button>, 'kind' | 'size' | 'className'>

export const ShareListingButton = ({ listingId, ...look }: Look & { listingId: string }) => (
  <Button
    label="Share link"
    icon="share2"
    onPress={() => router.push(`/share?listingId=${listingId}`)}
    {...look}
  />
)
