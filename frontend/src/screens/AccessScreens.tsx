import { useLocalSearchParams } from 'expo-router'
import { AccessEditor, AccessLog, PersonLog, ViewAs, ViewerPicker } from '@/features/visibility'

const useListingParams = () => useLocalSearchParams<{ id: string; investorId?: string }>()

export function AccessScreen() {
  const { id } = useListingParams()
  return <AccessEditor key={id} listingId={id} />
}

export function ViewAsScreen() {
  const { id, investorId } = useListingParams()
  return investorId ? (
    <ViewAs listingId={id} investorId={investorId} />
  ) : (
    <ViewerPicker listingId={id} />
  )
}

export function AccessLogScreen() {
  const { id, investorId } = useListingParams()
  return investorId ? (
    <PersonLog listingId={id} investorId={investorId} />
  ) : (
    <AccessLog listingId={id} />
  )
}
