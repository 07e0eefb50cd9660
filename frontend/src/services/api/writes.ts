import type { RequestArgs } from '@offmarket/shared/api/client'
import type { Endpoint, RequestOf, ResponseOf, Subject } from '@offmarket/shared/api/endpoint'
import { ApiError, type FieldErrors } from '@offmarket/shared/api/errors'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { toast } from '../toast'
import { api } from './client'
import { refetchSubjects } from './reads'

/** The part of any React Hook Form that a refusal needs. */
interface Form {
  getValues(): object
  setError(name: never, error: { message: string }, options: { shouldFocus: boolean }): void
}

/** Puts the server's complaints beside their fields, and says whether each found one. */
function showFieldErrors(form: Form, details: FieldErrors): boolean {
  const complaints = Object.entries(details)
  const values = form.getValues()
  const placed = complaints
    .map(([path, message]) => ({ field: path.split('.')[0] ?? path, message }))
    .filter(({ field }) => field in values)
  placed.forEach(({ field, message }, index) =>
    form.setError(field as never, { message }, { shouldFocus: index === 0 }),
  )
  return placed.length > 0 && placed.length === complaints.length
}

interface WriteOptions<E extends Endpoint> {
  /** Subjects to refetch beside the endpoint's own. */
  invalidates?: Subject[]
  form?: Form
  /** Also runs when the call succeeds through the toast's Retry. */
  onSuccess?(response: ResponseOf<E>, request: RequestOf<E>): unknown
  /** Takes the place of the toast for a refusal that belongs to no field. */
  onRefused?(error: ApiError): void
}

export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], form, onSuccess, onRefused }: WriteOptions<E> = {},
) {
  const mutation: UseMutationResult<ResponseOf<E>, Error, RequestOf<E>> = useMutation({
    // Requests can hold a password, which should not linger in memory.
    gcTime: 0,
    mutationFn: (request: RequestOf<E>) =>
      api.call(endpoint, ...([request] as unknown as RequestArgs<E, never>)),
    async onSuccess(response, request) {
      try {
        await onSuccess?.(response, request)
      } finally {
        void refetchSubjects(endpoint.subject, ...invalidates)
      }
    },
    onError(error, request) {
      // Being told to slow down is a refusal to read, not a fault to retry at once.
      const refused = error instanceof ApiError && (!error.retryable || error.status === 429)
      if (refused && form && showFieldErrors(form, error.details)) return
      if (refused && onRefused) onRefused(error)
      else toast.failure(error, refused ? undefined : () => mutation.mutate(request))
    },
  })
  return mutation
}
