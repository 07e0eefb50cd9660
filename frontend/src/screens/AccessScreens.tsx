import { useLocalSearchParams } from 'expo-router'
import { Screen } from '@/components/ui'
import { openDocument } from '@/features/media'
import {
  AccessEditor,
  AccessLog,
  AddressRequestQueue,
  PersonLog,
  ViewAs,
  ViewerPicker,
} from '@/features/visibility'

const useListingParams = () => useLocalSearchParams<{ id: string; investorId?: string }>()

export function AccessScreen() {
  const { id } = useListingParams()
  return <AccessEditor key={id} listingId={id} />
}

export function ViewAsScreen() {
  const { id, investorId } = useListingParams()
  return investorId ? (
    <ViewAs
      listingId={id}
      investorId={investorId}
      onOpenFile={(fileId) => void openDocument(fileId, investorId)}
    />
  ) : (
    <ViewerPicker listingId={id} />
  )
}

export const AddressRequestsScreen = () => (
  <Screen title="Address requests" backTo="/inbox" scroll={false}>
    <AddressRequestQueue />
  </Screen>
)

export function AccessLogScreen() {
  const { id, investorId } = useListingParams()
  return investorId ? (
    <PersonLog listingId={id} investorId={investorId} />
  ) : (
    <AccessLog listingId={id} />
  )
}
