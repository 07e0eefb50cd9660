import { createApiClient } from '@offmarket/shared/api/client'
import { REQUEST_TIMEOUT_MS } from '@offmarket/shared/api/transport'
import axios from 'axios'
import { noteFailedRequest } from '../crashReports'
import { SERVER_ORIGIN } from '../server'
import { credentialStore } from '../session/session'

const http = axios.create({
  baseURL: SERVER_ORIGIN,
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'text',
  validateStatus: null,
})

export const api = createApiClient({
  credentials: credentialStore,
  refreshPath: '/auth/refresh',
  onFailure: noteFailedRequest,
  async transport({ body, headers, ...request }) {
    // Without `false`, axios declares a form on a POST that has no body.
    const { status, data } = await http.request<string>({
      ...request,
      headers: { 'Content-Type': false, ...headers },
      data: body,
    })
    return { status, text: data }
  },
})

/** Phones need a whole URL where the server gives a path. */
export const absoluteUrl = (url: string) => (url.startsWith('/') ? SERVER_ORIGIN + url : url)
