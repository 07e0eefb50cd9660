import type { Endpoint } from '@offmarket/shared/api/endpoint'
import type { ApiError } from '@offmarket/shared/api/errors'
import type { Breadcrumb } from '@sentry/react-native'

const KEPT = 30

let recent: Breadcrumb[] = []

/** Takes the endpoint's pattern, such as `/invites/:id`, and nothing of the request itself. */
export function noteFailedRequest({ method, path }: Endpoint, { status }: ApiError) {
  const crumb: Breadcrumb = {
    type: 'http',
    category: 'request',
    level: 'warning',
    timestamp: Date.now() / 1000,
    data: { method, url: path, status_code: status },
  }
  recent = [...recent, crumb].slice(-KEPT)
}

export const failedRequests = () => recent
