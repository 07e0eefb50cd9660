import { getInvestorMediaLink } from '@offmarket/shared/api/media'
import { useMutation } from '@tanstack/react-query'
import { api } from '@/services/api'

/** Links expire, so one is asked for at the moment of use and never cached. */
export function useFileLink(mediaId: string, onLink?: (url: string) => void) {
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: () => api.call(getInvestorMediaLink, { params: { id: mediaId } }),
    onSuccess: ({ url }) => onLink?.(url),
  })
  return {
    request: () => mutate(),
    link: data,
    isPending,
    problem: error?.status === 404 ? 'This file is no longer shared with you.' : error?.message,
  }
}
