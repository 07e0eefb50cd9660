import { getUnread } from '@offmarket/shared/api/conversations'
import { useEndpoint } from '@/services/api'

// The tab, the filter and the listing cards share this one read, so they cannot disagree.
export const useUnreadCounts = () => useEndpoint(getUnread).data

export const useUnreadTotal = () => useUnreadCounts()?.total ?? 0

export const useListingUnread = (listingId: string) => useUnreadCounts()?.byListing[listingId] ?? 0
