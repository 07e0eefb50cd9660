import { getListing, type Listing } from '@offmarket/shared/api/listings'
import { arrangeListingMedia, deleteMedia, type Media } from '@offmarket/shared/api/media'
import { queryKeyOf } from '@offmarket/shared/api/queries'
import { reordered } from '@offmarket/shared/media/order'
import { confirm } from '@/components/ui'
import { queryClient, refetchSubjects, useEndpointMutation } from '@/services/api'
import { useListingQuery } from '@/services/listingCache'
import { isOnline } from '@/services/network'
import { toast } from '@/services/toast'
import { changeCachedFiles, forgetFile } from '../cache'

export const useListing = (id: string) => useListingQuery(id).data

function needsNetwork() {
  if (!isOnline()) toast.error('You are offline. Try this again when you have a connection.')
  return !isOnline()
}

/** Order and cover show at once, and go back to what the server has if it does not take them. */
export function useFileActions(listingId: string) {
  const params = { id: listingId }
  const arranging = useEndpointMutation(arrangeListingMedia, { invalidates: ['listings'] })
  const deleting = useEndpointMutation(deleteMedia, {
    invalidates: ['listings'],
    onSuccess: (_, request) => forgetFile(request.params.id),
  })
  const arrange = (body: { order?: string[]; coverMediaId?: string }) =>
    arranging.mutate({ params, body }, { onError: () => void refetchSubjects('media', 'listings') })

  return {
    reorder(order: string[]) {
      if (needsNetwork()) return
      changeCachedFiles(listingId, (files) => reordered(files, order))
      arrange({ order })
    },
    makeCover({ id, thumbnailUrl }: Media) {
      if (needsNetwork()) return
      queryClient.setQueryData<Listing>(
        queryKeyOf(getListing, { params }),
        (listing) => listing && { ...listing, coverMediaId: id, coverUrl: thumbnailUrl },
      )
      arrange({ coverMediaId: id })
    },
    async remove(file: Media) {
      if (needsNetwork()) return
      const sure =
        file.uploadState !== 'ready' ||
        (await confirm({
          title: `Delete this ${file.kind}?`,
          message: 'Investors lose it at once, also in chats where you sent it.',
          confirmLabel: 'Delete',
          danger: true,
        }))
      if (sure) deleting.mutate({ params: { id: file.id } })
    },
  }
}

/** The menu's way to do what dragging does. */
export function moveItems(files: Media[], file: Media, reorder: (order: string[]) => void) {
  const index = files.findIndex(({ id }) => id === file.id)
  const others = files.map(({ id }) => id).filter((id) => id !== file.id)
  const moveTo = (place: number) => () =>
    reorder([...others.slice(0, place), file.id, ...others.slice(place)])
  return [
    index > 1 && { label: 'Move to front', icon: 'arrowUp' as const, onPress: moveTo(0) },
    index > 0 && { label: 'Move earlier', icon: 'arrowLeft' as const, onPress: moveTo(index - 1) },
    index < others.length && {
      label: 'Move later',
      icon: 'arrowRight' as const,
      onPress: moveTo(index + 1),
    },
  ]
}
