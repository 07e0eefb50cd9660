import { listFollowers } from '@offmarket/shared/api/followers'
import { MAX_SEARCH_LENGTH } from '@offmarket/shared/api/invites'
import { useState } from 'react'
import { useDebounced } from '@/components/ui'
import { useEndpointPages } from '@/services/api'

export function useFollowerSearch(listId?: string) {
  const [value, onChangeText] = useState('')
  const q = useDebounced(value.trim().slice(0, MAX_SEARCH_LENGTH)) || undefined
  const followers = useEndpointPages(
    listFollowers,
    { query: { q, listId } },
    { keepPrevious: true, persist: !q },
  )
  return { q, followers, field: { label: 'Search names and notes', value, onChangeText } }
}
