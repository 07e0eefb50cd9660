import { View } from 'react-native'
import { EmptyState, ListRow, RowGroup } from '@/components/ui'
import { openNewListing } from './routes'

export function FirstListing() {
  return (
    <View>
      <EmptyState
        icon="house"
        title="No listings yet"
        message="Offer a property to investors you choose. It never goes on a public listing system."
        action={{ label: 'Create a listing', icon: 'plus', onPress: openNewListing }}
        className="py-8"
      />
      <RowGroup>
        <ListRow
          icon="camera"
          title="1. Describe it"
          subtitle="A title, an address, a price and one photo are enough."
        />
        <ListRow
          icon="lock"
          title="2. Publish it privately"
          subtitle="You see who can look before anyone does."
        />
        <ListRow
          icon="share2"
          title="3. Share its link"
          subtitle="Only verified investors can write to you."
        />
      </RowGroup>
    </View>
  )
}
