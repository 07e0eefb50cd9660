import { getMedia, listListingMedia, type Media } from '@offmarket/shared/api/media'
import type { Page } from '@offmarket/shared/api/page'
import { queryKeyOf } from '@offmarket/shared/api/queries'
import { queryClient, setEndpointData } from '@/services/api'

/** Shows a change at once, before the server's next answer does. */
export function changeCachedFiles(listingId: string, change: (files: Media[]) => Media[]) {
  queryClient.setQueryData<Page<Media>>(
    queryKeyOf(listListingMedia, { params: { id: listingId } }),
    (page) => page && { ...page, items: change(page.items) },
  )
}

export function rememberFile(file: Media) {
  if (!file.listingId) return setEndpointData(getMedia, { params: { id: file.id } }, file)
  changeCachedFiles(file.listingId, (files) =>
    files.some(({ id }) => id === file.id)
      ? files.map((other) => (other.id === file.id ? file : other))
      : [...files, file],
  )
}

export function forgetFile(id: string) {
  queryClient.setQueriesData<Page<Media>>(
    { queryKey: queryKeyOf(listListingMedia) },
    (page) => page && { ...page, items: page.items.filter((file) => file.id !== id) },
  )
}
