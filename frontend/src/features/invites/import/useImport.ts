import { importBuyers, MAX_IMPORT_BATCH, type ImportedLink } from '@offmarket/shared/api/invites'
import type { Buyer } from '@offmarket/shared/invites/buyer-list'
import { useState } from 'react'
import { api, refetchSubjects } from '@/services/api'
import { messageOf } from '@/services/toast'

/** Makes the links batch by batch. After a failure, `run` goes on from where it stopped. */
export function useImport(buyers: Buyer[], listingId: string | undefined) {
  const [links, setLinks] = useState<ImportedLink[]>([])
  const [running, setRunning] = useState(false)
  const [failure, setFailure] = useState<string>()
  const [interrupted, setInterrupted] = useState(false)

  async function run() {
    setRunning(true)
    setFailure(undefined)
    try {
      for (let from = links.length; from < buyers.length; from += MAX_IMPORT_BATCH) {
        const batch = buyers
          .slice(from, from + MAX_IMPORT_BATCH)
          .map(({ name, email }) => ({ name, email }))
        const made = await api.call(importBuyers, { body: { listingId, buyers: batch } })
        setLinks((earlier) => [...earlier, ...made.links])
      }
    } catch (error) {
      setFailure(messageOf(error))
      setInterrupted(true)
    }
    setRunning(false)
    void refetchSubjects('invites')
  }

  const done = links.length > 0 && links.length === buyers.length
  return { links, running, failure, interrupted, run, done }
}
